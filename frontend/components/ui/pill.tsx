import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  /** A status always has one, so that it never rests on colour alone. */
  icon?: IconSource;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Pill({ label, icon, tone = 'neutral', className, ...text }: PillProps): ReactNode {
  const { tint } = useTheme().tones[tone];
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
        className,
      )}
      style={{ backgroundColor: tint }}
    >
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Text variant="meta" tone={tone} className="shrink" {...text}>
        {label}
      </Text>
    </View>
  );
}
