import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { HeaderButtons } from './header-buttons';
import { StatusNotices } from './status-notices';

export interface TabHeaderProps {
  title: string;
  /** By default the home neighbourhood. */
  place?: string;
  /** The text of the count pill, such as "3 reports". */
  count?: string;
}

/** The header card, clear of the status bar, with the offline and read-only notices beneath. */
export function TabHeader({ title, place, count }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { neighborhood } = useMe();
  return (
    <View style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-readable self-center px-3 pt-2">
        <Card className="gap-0 pb-2.5 pl-4 pr-1.5 pt-1.5">
          <View className="flex-row flex-wrap items-center justify-between">
            <Text
              variant="title"
              maxFontSizeMultiplier={1.15}
              className="text-[22px] min-[360px]:text-3xl"
            >
              {title}
            </Text>
            <HeaderButtons />
          </View>
          <View className="min-h-[26px] flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-2">
            <View className="shrink grow basis-24 flex-row items-center gap-1.5">
              <Icon icon="map-pin" size={14} tone="muted" />
              <Text
                variant="meta"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="flex-1 text-sm"
              >
                {place ?? neighborhood.name}
              </Text>
            </View>
            {count ? (
              <Pill tone="primary" label={count} maxFontSizeMultiplier={BAR_TEXT_SCALE} />
            ) : null}
          </View>
        </Card>
      </View>
      <StatusNotices />
    </View>
  );
}

/** A tab with its header and a column of readable width for a list, filters and a "+". */
export function TabScreen({
  children,
  ...header
}: TabHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <TabHeader {...header} />
      <View className="w-full max-w-readable flex-1 self-center">{children}</View>
    </View>
  );
}
