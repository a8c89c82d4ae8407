import type { Report } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { reportLook } from '@/lib/report-looks';
import { StatusPill } from './status-pill';

function Fact({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} tone="muted" />
      <Text variant="meta" tone="body" aria-live="polite" className="flex-1 text-sm">
        {text}
      </Text>
    </View>
  );
}

/** What happened, and who says so. */
export function ReportStory({ report }: { report: Report }): ReactNode {
  const t = useT();
  const format = useFormat();
  const look = reportLook(report);
  const { author, kind, happenedAt, seenCount } = report;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile solid {...look} />
        <View className="min-w-24 flex-1">
          <Text tone={look.tone} className="font-bold leading-5">
            {t(`categories.${report.category}.name`)}
          </Text>
          <Text variant="meta">
            {[kind && t(`kinds.${kind}`), format.relative(report.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <StatusPill pin={report} />
      </View>
      <Text selectable variant="heading" className="font-extrabold text-2xl">
        {report.title}
      </Text>
      {report.description ? <Text selectable>{report.description}</Text> : null}
      {happenedAt && (
        <Fact icon="clock" text={t('report.happened', { when: format.dateTime(happenedAt) })} />
      )}
      <Fact
        icon="users"
        text={seenCount > 0 ? t('reports.seenBy', { count: seenCount }) : t('report.seenNone')}
      />
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <Avatar person={author} size={40} />
        <View className="flex-1">
          <PersonName person={author} />
          {author?.neighborhoodName ? <Text variant="meta">{author.neighborhoodName}</Text> : null}
        </View>
      </View>
    </Card>
  );
}
