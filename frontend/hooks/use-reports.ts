import { isOnMap } from '@buurtbaken/schemas/report-rules';
import {
  report,
  reportPins,
  reportSummaries,
  SUMMARIES_PER_REQUEST,
  type Report,
  type ReportPin,
  type ReportPins,
  type ReportSummaries,
} from '@buurtbaken/schemas/reports';
import { MINUTE_MS } from '@buurtbaken/schemas/time';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { hasCode } from '@/lib/api-error';
import { api } from '@/services/api';
import {
  keepOnlyReportsOf,
  reportKeys,
  storeRows,
  unlistReport,
  type ReportRows,
} from '@/services/report-cache';
import { useNow } from './use-now';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** The socket keeps these up to date, so opening another screen need not ask again. */
const LIVE_STALE_MS = MINUTE_MS;
const NO_ROWS: ReportRows = {};

/**
 * A week of pins for the resident's whole area, newest first. Panning and filtering need no
 * further request, and a pin leaves on time even when the cache cannot be refreshed.
 */
export function useReportPins(): UseQueryResult<ReportPins> {
  const now = useNow();
  const select = useCallback(
    (pins: ReportPins) => ({ ...pins, items: pins.items.filter((pin) => isOnMap(pin, '7d', now)) }),
    [now],
  );
  return useQuery({
    queryKey: reportKeys.pins,
    async queryFn({ signal }) {
      const pins = await api.get('/reports', reportPins, { query: { range: '7d' }, signal });
      keepOnlyReportsOf(pins);
      return pins;
    },
    staleTime: LIVE_STALE_MS,
    select,
  });
}

/** The ids that are fetched together with the pin at `index`. */
export function batchAround(pins: readonly ReportPin[], index: number): string[] {
  const start = index - (index % SUMMARIES_PER_REQUEST);
  return pins.slice(start, start + SUMMARIES_PER_REQUEST).map(({ id }) => id);
}

/** Fetches the rows of `ids`, at most `SUMMARIES_PER_REQUEST`, and gives all rows known so far. */
export function useReportRows(ids: readonly string[]): ReportRows {
  useQuery({
    queryKey: reportKeys.rowRequest(ids),
    enabled: ids.length > 0,
    async queryFn({ signal }) {
      const query = { ids: ids.join(',') };
      const { items } = await api.get('/reports/summaries', reportSummaries, { query, signal });
      storeRows(ids, items);
      return items.length;
    },
    staleTime: LIVE_STALE_MS,
    gcTime: LIVE_STALE_MS,
    meta: { persist: false },
  });
  return useKnownRows();
}

export function useKnownRows(): ReportRows {
  return useQuery<ReportRows>({ queryKey: reportKeys.rows, queryFn: skipToken }).data ?? NO_ROWS;
}

export function useReport(id: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: reportKeys.detail(id),
    queryFn: ({ signal }) =>
      api.get(`/reports/${encodeURIComponent(id)}`, report, { signal }).catch((error: unknown) => {
        if (hasCode(error, 'not_found')) unlistReport(id);
        throw error;
      }),
  });
}

export function useMyReports(): PagedQuery<ReportSummaries> {
  return usePagedQuery({
    queryKey: reportKeys.mine,
    path: '/reports/mine',
    schema: reportSummaries,
    query: { limit: 5 },
  });
}
