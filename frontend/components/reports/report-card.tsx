import { distanceMeters, type Point } from '@buurtbaken/schemas/geo';
import type { ReportPin, ReportSummary } from '@buurtbaken/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ModerationPill } from '@/components/moderation/moderation-pill';
import { IconTile } from '@/components/ui/icon-tile';
import { ListCard } from '@/components/ui/list-card';
import { Pill } from '@/components/ui/pill';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useMe } from '@/hooks/use-me';
import { useReportRows } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { reportLook } from '@/lib/report-looks';
import { StatusPill } from './status-pill';

interface ReportCardProps {
  pin: ReportPin;
  /** Until it is there, or offline without it, the card shows what the pin knows. */
  row: ReportSummary | undefined;
  /** Where the distance is measured from. By default, home. */
  from?: Point;
  onOpen(id: string): void;
}

export function ReportCard({ pin, row, from, onOpen }: ReportCardProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const isLargeText = useLargeText();
  const { home } = useMe();
  const category = t(`categories.${pin.category}.name`);
  return (
    <ListCard
      leading={
        <View accessible role="img" aria-label={category}>
          <IconTile {...reportLook(pin)} size={isLargeText ? 28 : undefined} />
        </View>
      }
      title={row?.title ?? category}
      text={row?.description}
      thumbnailUrl={isLargeText ? null : row?.thumbnailUrl}
      pills={
        <>
          {row && row.moderation !== 'visible' ? (
            <ModerationPill state={row.moderation} />
          ) : (
            <StatusPill pin={pin} />
          )}
          {row && row.seenCount > 0 && (
            <Pill icon="users" label={t('reports.seenShort', { count: row.seenCount })} />
          )}
        </>
      }
      meta={[format.distance(distanceMeters(from ?? home, pin)), format.relative(pin.createdAt)]}
      onPress={() => onOpen(pin.id)}
    />
  );
}

interface PinCardProps extends Pick<ReportCardProps, 'pin' | 'onOpen'> {
  batch: readonly string[];
}

/** A card that fetches its own text, in one request with the cards around it. */
export function PinCard({ pin, batch, onOpen }: PinCardProps): ReactNode {
  return <ReportCard pin={pin} row={useReportRows(batch)[pin.id]} onOpen={onOpen} />;
}
