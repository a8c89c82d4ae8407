import { distanceMeters } from '@buurtbaken/schemas/geo';
import type { Report, ReportSummary, TimelineEntry } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { reportLook } from '@/lib/report-looks';
import { StatusPill } from './status-pill';

function Fact({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} tone="muted" />
      <Text variant="meta" tone="body" className="flex-1 text-sm">
        {text}
      </Text>
    </View>
  );
}

/** The author's last word, which often matters more than the report itself. */
function LatestNews({ timeline }: { timeline: readonly TimelineEntry[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const latest = timeline.findLast(({ type }) => type === 'update' || type === 'resolved');
  if (!latest?.text) return null;
  const isResolved = latest.type === 'resolved';
  return (
    <Notice
      tone={isResolved ? 'success' : 'warning'}
      icon={isResolved ? 'check-circle' : 'message-square'}
      title={`${t(isResolved ? 'report.entry.resolved' : 'report.latest')} · ${format.relative(latest.createdAt)}`}
      text={latest.text}
    />
  );
}

function Author({ author }: Pick<Report, 'author'>): ReactNode {
  const t = useT();
  const place = author?.neighborhoodName;
  return (
    <View className="flex-row items-center gap-3 border-t border-border pt-3">
      <Avatar person={author} size={40} />
      <View className="flex-1">
        <PersonName person={author} />
        {place ? <Text variant="meta">{t('report.livesIn', { place })}</Text> : null}
      </View>
    </View>
  );
}

/** What happened, where, and who says so. */
export function ReportStory({ report }: { report: ReportSummary & Partial<Report> }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { home } = useMe();
  const look = reportLook(report);
  const { author, kind, happenedAt, seenCount, timeline } = report;
  const distance = format.distance(distanceMeters(home, report));
  const where = [t('report.fromHome', { distance }), report.neighborhoodName];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile solid {...look} />
        <View className="min-w-32 flex-1">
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
      <Text selectable variant="heading" className="font-extrabold">
        {report.title}
      </Text>
      <Fact icon="map-pin" text={where.filter(Boolean).join(' · ')} />
      {timeline && <LatestNews timeline={timeline} />}
      {report.description ? <Text selectable>{report.description}</Text> : null}
      {happenedAt && (
        <Fact icon="clock" text={t('report.happened', { when: format.dateTime(happenedAt) })} />
      )}
      <Fact
        icon="users"
        text={seenCount > 0 ? t('reports.seenBy', { count: seenCount }) : t('report.seenNone')}
      />
      {author !== undefined && <Author author={author} />}
    </Card>
  );
}
