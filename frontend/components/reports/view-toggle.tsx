import type { ReactNode } from 'react';
import { FLOATING } from '@/components/map/map-button';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { useReportMap } from '@/store/report-map';

/** Leads from the map to the list and back. The narrowest phones get only its icon. */
export function ViewToggle(): ReactNode {
  const t = useT();
  const other = useReportMap(({ view }) => (view === 'map' ? 'list' : 'map'));
  return (
    <Tap
      aria-label={t(`reports.show.${other}`)}
      className={cn(
        'flex-row items-center justify-center gap-1.5 rounded-xl border border-border bg-card px-3',
        FLOATING,
      )}
      onPress={() => useReportMap.setState({ view: other })}
    >
      <Icon icon={other} size={18} />
      <Text tone="foreground" className="hidden font-bold text-sm min-[360px]:flex">
        {t(`reports.view.${other}`)}
      </Text>
    </Tap>
  );
}
