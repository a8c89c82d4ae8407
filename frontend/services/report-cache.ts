import {
  reportPin,
  reportSummary,
  type Report,
  type ReportPin,
  type ReportPins,
  type ReportSummary,
} from '@buurtbaken/schemas/reports';
import { forgetAlertsOf } from './alert-cache';
import { dropFromPages } from './cached-pages';
import { queryClient } from './query-client';

export const reportKeys = {
  all: ['reports'],
  pins: ['reports', 'pins'],
  mine: ['reports', 'mine'],
  /** Every list row that has been fetched, in one entry, so that any filter finds it offline. */
  rows: ['reports', 'rows'],
  rowRequests: ['reports', 'row-requests'],
  rowRequest: (ids: readonly string[]): string[] => ['reports', 'row-requests', ...ids],
  details: ['reports', 'detail'],
  detail: (id: string): string[] => ['reports', 'detail', id],
};

export type ReportRows = Partial<Record<string, ReportSummary>>;

function replaceRows(isStale: (id: string) => boolean, found: readonly ReportSummary[] = []): void {
  queryClient.setQueryData<ReportRows>(reportKeys.rows, (rows = {}) =>
    Object.fromEntries([
      ...Object.entries(rows).filter(([id]) => !isStale(id)),
      ...found.map((row) => [row.id, row] as const),
    ]),
  );
}

/** Stores the reply for `ids`. One that the reply left out is no longer there to be seen. */
export function storeRows(ids: readonly string[], found: readonly ReportSummary[]): void {
  replaceRows((id) => ids.includes(id), found);
}

/** A report that fresh pins lack may have been removed while the app was closed or offline. */
export function keepOnlyReportsOf({ items }: ReportPins): void {
  const onMap = new Set<unknown>(items.map(({ id }) => id));
  replaceRows((id) => !onMap.has(id));
  queryClient.removeQueries({
    queryKey: reportKeys.details,
    type: 'inactive',
    predicate: ({ queryKey }) => !onMap.has(queryKey.at(-1)),
  });
}

function withPin(pins: readonly ReportPin[], pin: ReportPin): ReportPin[] {
  const older = pins.findIndex(({ id, createdAt }) => id === pin.id || createdAt < pin.createdAt);
  const place = older === -1 ? pins.length : older;
  return [...pins.slice(0, place), pin, ...pins.slice(place).filter(({ id }) => id !== pin.id)];
}

function changePins(change: (pins: readonly ReportPin[]) => ReportPin[]): void {
  const queryKey = reportKeys.pins;
  queryClient.setQueryData<ReportPins>(
    queryKey,
    (pins) => pins && { ...pins, items: change(pins.items) },
  );
  // A reply that is under way may be older than this news, and would undo it.
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient
      .cancelQueries({ queryKey }, { revert: false, silent: true })
      .then(() => queryClient.refetchQueries({ queryKey }));
  }
}

/** The pins stay in the server's order, newest first. */
function storePin(pin: ReportPin): void {
  changePins((pins) => withPin(pins, pin));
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
  storePin(pin);
  refetchAbout(pin.id);
}

/** The reply to one of the user's own writes. */
export function applyReport(report: Report): void {
  queryClient.setQueryData(reportKeys.detail(report.id), report);
  storeRows([report.id], [reportSummary.parse(report)]);
  // An author who has moved house still has reports, but not on this map.
  const pins = queryClient.getQueryData<ReportPins>(reportKeys.pins);
  if (pins?.items.some(({ id }) => id === report.id)) storePin(reportPin.parse(report));
  if (report.isMine) void queryClient.invalidateQueries({ queryKey: reportKeys.mine });
}

/** Shows a new report of the user's own without waiting for the socket. */
export function applyNewReport(report: Report): void {
  applyReport(report);
  storePin(reportPin.parse(report));
}

/** Takes a report off the map and out of every list. */
export function unlistReport(id: string): void {
  changePins((pins) => pins.filter((pin) => pin.id !== id));
  storeRows([id], []);
  void dropFromPages<ReportSummary>(reportKeys.mine, (row) => row.id === id);
  forgetAlertsOf(id);
}

/** An open detail is asked for again, since moderators may still see it. */
export function forgetReport(id: string): void {
  unlistReport(id);
  void queryClient.resetQueries({ queryKey: reportKeys.detail(id) });
}

/** News from the socket. An author still sees their hidden report, and may be typing in it. */
export function applyRemoval(id: string): void {
  const queryKey = reportKeys.detail(id);
  const open = queryClient.getQueryCache().find<Report>({ queryKey, type: 'active' });
  if (!open?.state.data?.isMine) return forgetReport(id);
  unlistReport(id);
  void queryClient.invalidateQueries({ queryKey });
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
