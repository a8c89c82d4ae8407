import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';

/** Floats within reach of the thumb, and names the view that it leads to. */
export function ViewSwitch({ to, onPress }: { to: 'map' | 'list'; onPress(): void }): ReactNode {
  const t = useT();
  return (
    <Tap
      aria-label={t(`events.views.${to}.label`)}
      onPress={onPress}
      className="absolute bottom-6 right-[86px] flex-row items-center justify-center gap-2 rounded-full bg-foreground shadow-lg shadow-scrim/30 min-[360px]:px-4"
    >
      <Icon icon={to} size={18} tone="onPrimary" />
      <Text tone="onPrimary" className="hidden font-bold text-sm min-[360px]:flex">
        {t(`events.views.${to}.name`)}
      </Text>
    </Tap>
  );
}
