import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Icon, type IconSource } from './icon';
import { Tap } from './tap';
import { Text } from './text';

interface CountTileProps {
  count: number | string;
  label: string;
  icon?: IconSource;
  tone?: Tone;
  /** With `onPress`, the tile is a filter. */
  selected?: boolean;
  onPress?(): void;
  className?: string;
}

export function CountTile({
  count,
  label,
  icon,
  tone = 'primary',
  selected = false,
  onPress,
  className,
}: CountTileProps): ReactNode {
  const { tones, colors } = useTheme();
  const frame = {
    className: cn('min-w-24 gap-0.5 rounded-2xl border px-3 py-2.5', className),
    style: selected
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].text }
      : { backgroundColor: colors.card, borderColor: colors.border },
  };
  const content = (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text tone={tone} className="font-extrabold text-2xl">
          {count}
        </Text>
        {icon && <Icon icon={icon} size={18} tone={tone} />}
      </View>
      <Text variant="meta" tone="body">
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View {...frame}>{content}</View>;
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={`${label}, ${count}`}
      onPress={onPress}
      {...frame}
    >
      {content}
    </Tap>
  );
}
