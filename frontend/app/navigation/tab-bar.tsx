import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { TABS } from './features';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useT();
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center px-1">
        {TABS.map(({ name, icon }, index) => {
          const isSelected = state.index === index;
          const ink = isSelected ? 'primary' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 rounded-xl pb-1.5 pt-2"
            >
              <View
                className={cn(
                  'h-8 w-14 items-center justify-center rounded-2xl',
                  isSelected ? 'bg-primary-tint' : 'bg-transparent',
                )}
              >
                <Icon icon={icon} size={21} tone={ink} />
              </View>
              <Text
                tone={ink}
                maxFontSizeMultiplier={1.2}
                className="font-bold text-[12px] leading-[16px]"
              >
                {t(`tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
