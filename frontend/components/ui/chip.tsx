import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Icon, type IconSource } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface ChipProps extends Omit<TapProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  icon?: IconSource;
  tone?: Tone;
  count?: number;
  /** A `radio` is one of a set; a `button` opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  label,
  selected = false,
  icon,
  tone = 'primary',
  count,
  role = 'checkbox',
  className,
  ...props
}: ChipProps): ReactNode {
  const { tones, colors } = useTheme();
  const { solid } = tones[tone];
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      // A scrolling row would clip a focus ring outside the chip, so it is drawn over its edge.
      className={cn(
        'max-w-full justify-center rounded-full py-0.5 web:!-outline-offset-2',
        className,
      )}
      {...props}
    >
      <View
        className="min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 web:-z-10"
        style={{
          backgroundColor: selected ? solid : colors.card,
          borderColor: selected ? solid : colors.border,
        }}
      >
        {icon && <Icon icon={icon} size={16} tone={selected ? 'onSolid' : tone} />}
        <Text variant="label" tone={selected ? 'onSolid' : 'foreground'} className="shrink text-sm">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="meta" tone={selected ? 'onSolid' : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Tap>
  );
}

interface ChipRowProps {
  label: string;
  children: ReactNode;
  /** Wraps onto more lines, as in a form. Otherwise it scrolls from edge to edge. */
  wrap?: boolean;
  className?: string;
}

export function ChipRow({ label, children, wrap, className }: ChipRowProps): ReactNode {
  const chips = (
    <View
      role="group"
      aria-label={label}
      className={cn('flex-row gap-x-2', wrap ? ['flex-wrap', className] : 'px-3')}
    >
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={cn('shrink-0 grow-0', className)}
    >
      {chips}
    </ScrollView>
  );
}
