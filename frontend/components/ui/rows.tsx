import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/hooks/use-large-text';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface RowProps extends Omit<TapProps, 'children'> {
  label: string;
  hint?: string;
  icon?: IconSource;
  tone?: Tone;
}

function Row({
  label,
  hint,
  icon,
  tone,
  className,
  control,
  ...props
}: RowProps & { control: ReactNode }): ReactNode {
  const isLargeText = useLargeText();
  return (
    <Tap
      className={cn(
        '-mx-2 flex-row items-center gap-3 rounded-lg px-2 py-2.5',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {control}
    </Tap>
  );
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="gap-0 py-1">
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          className={cn(index > 0 && 'border-t border-border')}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

export function MenuRow({
  trailing = 'chevron-right',
  ...props
}: RowProps & { trailing?: IconSource | null }): ReactNode {
  return <Row control={trailing && <Icon icon={trailing} tone="muted" />} {...props} />;
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const track = (
    <View
      className={cn(
        'w-12 rounded-full p-[3px]',
        value ? 'items-end bg-primary' : 'items-start bg-input',
      )}
    >
      <View className="h-[22px] w-[22px] rounded-full bg-card" />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      control={track}
      {...props}
    />
  );
}

export function RadioRow({ selected, ...props }: RowProps & { selected: boolean }): ReactNode {
  const mark = (
    <View
      className={cn(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        selected ? 'border-primary bg-primary' : 'border-input bg-card',
      )}
    >
      {selected && <Icon icon="check" size={16} tone="onPrimary" />}
    </View>
  );
  return <Row role="radio" aria-checked={selected} control={mark} {...props} />;
}
