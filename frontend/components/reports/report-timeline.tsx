import type { TimelineEntry } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Section } from '@/components/ui/card';
import type { IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';

const LOOKS: Record<TimelineEntry['type'], { icon: IconSource; tone: Tone }> = {
  posted: { icon: 'map-pin', tone: 'primary' },
  edited: { icon: 'edit-2', tone: 'neutral' },
  update: { icon: 'message-square', tone: 'warning' },
  resolved: { icon: 'check', tone: 'success' },
};

export function ReportTimeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('report.timeline')}>
      <Card role="list" className="gap-0">
        {entries.map(({ type, text, createdAt }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <View key={index} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <IconTile {...LOOKS[type]} size={36} />
                {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
              </View>
              <View className={cn('flex-1', !isLast && 'pb-5')}>
                <Text variant="label" className="leading-5">
                  {t(`report.entry.${type}`)}
                </Text>
                <Text variant="meta">{`${format.day(createdAt)}, ${format.time(createdAt)}`}</Text>
                {text ? (
                  <Text selectable className="pt-1">
                    {text}
                  </Text>
                ) : null}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
