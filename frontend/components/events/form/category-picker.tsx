import { EVENT_CATEGORIES, type EventCategory } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CategoryArt } from '../category-art';

interface CategoryPickerProps {
  value: EventCategory;
  onChange(category: EventCategory): void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const t = useT();
  return (
    <FieldFrame label={t('events.form.category')}>
      <View
        role="radiogroup"
        aria-label={t('events.form.category')}
        className="-mx-1 flex-row flex-wrap gap-y-1"
      >
        {EVENT_CATEGORIES.map((category) => {
          const isSelected = category === value;
          return (
            <Tap
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              className="min-w-[25%] max-w-full grow items-center rounded-2xl"
            >
              <View
                className={cn(
                  'w-full max-w-40 rounded-2xl border-2 p-0.5',
                  isSelected ? 'border-primary' : 'border-transparent',
                )}
              >
                <CategoryArt category={category} className="h-16 w-full rounded-xl" />
                {isSelected && (
                  <View className="absolute right-1 top-1 rounded-full bg-primary p-0.5">
                    <Icon icon="check" size={13} tone="onPrimary" />
                  </View>
                )}
              </View>
              <Text
                variant="meta"
                tone={isSelected ? 'primary' : 'body'}
                className="text-center text-[11px] min-[360px]:text-[12px]"
              >
                {t(`events.categories.${category}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </FieldFrame>
  );
}
