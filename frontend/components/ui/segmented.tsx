import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type IconSource } from './icon';
import { Tap } from './tap';
import { BAR_TEXT_SCALE, Text } from './text';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

/** One of a few options. Those that do not fit, as with large text, go on to another line. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row flex-wrap rounded-xl bg-border', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const ink = isSelected ? 'primary' : 'body';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full grow rounded-xl p-[3px]"
          >
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-2.5 py-1',
                isSelected ? 'bg-card' : 'bg-transparent',
              )}
            >
              {option.icon && <Icon icon={option.icon} size={16} tone={ink} />}
              <Text
                tone={ink}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="shrink text-center font-bold text-sm"
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
