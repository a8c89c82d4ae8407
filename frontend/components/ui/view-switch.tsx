import type { ReactNode } from 'react';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';
import { BAR_TEXT_SCALE, Text } from './text';

interface ViewSwitchProps {
  to: 'map' | 'list';
  onPress(): void;
  className?: string;
}

/** Floats over a map or its list, and leads to the other. The narrowest phones get only its icon. */
export function ViewSwitch({ to, onPress, className }: ViewSwitchProps): ReactNode {
  const t = useT();
  return (
    <Tap
      aria-label={t(`views.${to}.label`)}
      onPress={onPress}
      className={cn(
        'flex-row items-center justify-center gap-1.5 rounded-xl bg-foreground px-3 shadow-md shadow-scrim/30',
        className,
      )}
    >
      <Icon icon={to} size={18} tone="onPrimary" />
      <Text
        tone="onPrimary"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="hidden font-bold text-sm min-[360px]:flex"
      >
        {t(`views.${to}.name`)}
      </Text>
    </Tap>
  );
}
