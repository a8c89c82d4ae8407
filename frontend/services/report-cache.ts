import { isOnMap } from '@buurtbaken/schemas/report-rules';
import {
  reportPin,
  reportSummary,
  type Report,
  type ReportPin,
  type ReportPins,
  type ReportSummary,
} from '@buurtbaken/schemas/reports';
import { queryClient } from './query-client';

export const reportKeys = {
  all: ['reports'],
  pins: ['reports', 'pins'],
  mine: ['reports', 'mine'],
  /** Every list row that has been fetched, in one entry, so that any filter finds it offline. */
  rows: ['reports', 'rows'],
  rowRequests: ['reports', 'row-requests'],
  rowRequest: (ids: readonly string[]): string[] => ['reports', 'row-requests', ...ids],
  detail: (id: string): string[] => ['reports', 'detail', id],
};

export type ReportRows = Partial<Record<string, ReportSummary>>;

/** Stores the reply for `ids`. One that the reply left out is no longer there to be seen. */
export function storeRows(ids: readonly string[], found: readonly ReportSummary[]): void {
  const now = new Date();
  queryClient.setQueryData<ReportRows>(reportKeys.rows, (rows = {}) => {
    const kept = Object.values(rows).flatMap((row) =>
      row && !ids.includes(row.id) && isOnMap(row, '7d', now) ? [row] : [],
    );
    return Object.fromEntries([...kept, ...found].map((row) => [row.id, row]));
  });
}

function storePin(id: string, pin: ReportPin | null): void {
  const queryKey = reportKeys.pins;
  queryClient.setQueryData<ReportPins>(queryKey, (pins) => {
    if (!pins) return undefined;
    const others = pins.items.filter((other) => other.id !== id);
    return { ...pins, items: pin ? [pin, ...others] : others };
  });
  // A reply that is under way may be older than this news, and would undo it.
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient
      .cancelQueries({ queryKey }, { revert: false, silent: true })
      .then(() => queryClient.refetchQueries({ queryKey }));
  }
}

function refetchAbout(id: string): void {
  void queryClient.invalidateQueries({ queryKey: reportKeys.detail(id) });
  void queryClient.invalidateQueries({
    queryKey: reportKeys.rowRequests,
    predicate: ({ queryKey }) => queryKey.includes(id),
  });
}

/** News from the socket. */
export function applyPin(pin: ReportPin): void {
  storePin(pin.id, pin);
  refetchAbout(pin.id);
}

/** The reply to one of the user's own writes. */
export function applyReport(report: Report): void {
  queryClient.setQueryData(reportKeys.detail(report.id), report);
  storeRows([report.id], [reportSummary.parse(report)]);
  // An author who has moved house still has reports, but not on this map.
  const pins = queryClient.getQueryData<ReportPins>(reportKeys.pins);
  if (pins?.items.some(({ id }) => id === report.id)) storePin(report.id, reportPin.parse(report));
  if (report.isMine) void queryClient.invalidateQueries({ queryKey: reportKeys.mine });
}

/** Shows a new report of the user's own without waiting for the socket. */
export function applyNewReport(report: Report): void {
  applyReport(report);
  storePin(report.id, reportPin.parse(report));
}

export function forgetReport(id: string): void {
  storePin(id, null);
  storeRows([id], []);
  queryClient.removeQueries({ queryKey: reportKeys.detail(id), type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: reportKeys.detail(id) });
  void queryClient.invalidateQueries({ queryKey: reportKeys.mine });
}

/** Changes a report wherever it is cached, ahead of the server's answer. */
export function patchReport(id: string, change: Partial<ReportSummary>): void {
  queryClient.setQueryData<Report>(
    reportKeys.detail(id),
    (report) => report && { ...report, ...change },
  );
  const row = queryClient.getQueryData<ReportRows>(reportKeys.rows)?.[id];
  if (row) storeRows([id], [{ ...row, ...change }]);
}
