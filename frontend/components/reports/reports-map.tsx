import type { ReportPin, ReportPins } from '@buurtbaken/schemas/reports';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { MapHandle } from '@/components/map/canvas-props';
import { PlacesMap, type MapPlace } from '@/components/map/places-map';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { StaleNotice } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { FilteredReports } from '@/hooks/use-filtered-reports';
import { useNow } from '@/hooks/use-now';
import { batchAround, useReportRows } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { cn } from '@/lib/cn';
import { errorText } from '@/lib/error-text';
import type { Translate } from '@/lib/i18n';
import { ZOOM } from '@/lib/map/viewport';
import { reportLook, stageOf } from '@/lib/report-looks';
import type { ReportRows } from '@/services/report-cache';
import { useReportMap } from '@/store/report-map';
import { CappedNotice } from './capped-notice';
import { NoReports } from './no-reports';
import { PinCard } from './report-card';
import { CategoryFilter } from './report-filters';
import { UrgentReport } from './urgent-report';

const EMPHASES = {
  fresh: 'strong',
  active: undefined,
  resolved: 'faint',
  hidden: 'faint',
} as const;

function placesOf(
  pins: readonly ReportPin[],
  rows: ReportRows,
  now: Date,
  t: Translate,
): MapPlace[] {
  // Thousands of pins share a few labels, and translating is slow.
  const labels: Record<string, string> = {};
  return pins.map((pin) => {
    const { id, lat, lng, category } = pin;
    const stage = stageOf(pin, now);
    const kind = (labels[category + stage] ??=
      `${t(`categories.${category}.name`)}, ${t(`reports.status.${stage}`).toLowerCase()}`);
    const title = rows[id]?.title;
    const label = title ? `${kind}: ${title}` : kind;
    return { id, lat, lng, label, emphasis: EMPHASES[stage], ...reportLook(pin) };
  });
}

interface ReportsMapProps {
  query: UseQueryResult<ReportPins>;
  reports: FilteredReports;
  /** Beside the list, which then carries the messages. */
  isBesideList: boolean;
}

export function ReportsMap({ query, reports, isBesideList }: ReportsMapProps): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const { attempt } = useWriteGuard();
  const map = useRef<MapHandle>(null);
  const [stackIds, setStackIds] = useState<string[]>([]);
  const spotlight = useReportMap((state) => state.spotlight);
  const isFocused = useIsFocused();
  // The newest rows name their pins, and are at hand should the list be opened offline.
  const rows = useReportRows(batchAround(query.data?.items ?? [], 0));
  const places = useMemo(
    () => placesOf(reports.shown, rows, now, t),
    [reports.shown, rows, now, t],
  );
  const stack = reports.shown.filter(({ id }) => stackIds.includes(id));

  useEffect(() => {
    if (!spotlight || !isFocused) return;
    map.current?.moveTo({ center: spotlight, zoom: ZOOM.street });
    useReportMap.setState({ spotlight: null });
  }, [spotlight, isFocused]);

  function open(id: string): void {
    setStackIds([]);
    navigation.navigate('ReportDetail', { id });
  }

  const notices = (
    <>
      <StaleNotice query={query} className="w-full" />
      <CappedNotice pins={query.data} />
      {query.data && places.length === 0 && <NoReports floating reports={reports} />}
      {query.isPending && (
        <Pill tone="primary" label={t('common.loading')} className="self-center" />
      )}
      {query.error && !query.data && (
        <Notice
          tone="warning"
          text={errorText(query.error)}
          action={{ label: t('common.retryShort'), onPress: query.refetch }}
          className="w-full"
        />
      )}
    </>
  );

  return (
    <>
      <PlacesMap
        ref={map}
        showsArea
        label={t('reports.mapLabel')}
        places={places}
        header={
          <CategoryFilter
            as="chips"
            reports={reports}
            wrap={isBesideList}
            className={cn('max-w-full self-start', isBesideList && 'px-3')}
          />
        }
        notice={
          <>
            <UrgentReport pins={query.data?.items ?? []} />
            {!isBesideList && notices}
          </>
        }
        onPressPlace={open}
        onPressStack={setStackIds}
        onLongPress={(point) => attempt(() => navigation.navigate('NewReport', point))}
      />
      {stack.length > 0 && (
        <Sheet
          title={t('reports.stackTitle', { count: stack.length })}
          onClose={() => setStackIds([])}
        >
          {stack.map((pin, index) => (
            <PinCard key={pin.id} pin={pin} batch={batchAround(stack, index)} onOpen={open} />
          ))}
        </Sheet>
      )}
    </>
  );
}
