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
      className="absolute bottom-6 flex-row items-center gap-2 self-center rounded-full bg-foreground px-4 shadow-lg shadow-scrim/30"
    >
      <Icon icon={to} size={16} tone="onPrimary" />
      <Text tone="onPrimary" className="font-bold text-sm">
        {t(`events.views.${to}.name`)}
      </Text>
    </Tap>
  );
}
