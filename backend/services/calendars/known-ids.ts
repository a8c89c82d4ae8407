import { dayOf } from '@buurtbaken/schemas/time';
import type { EventRow } from '../events/access.ts';

type Traits = Pick<EventRow, 'title' | 'startsAt' | 'sourceUid'>;

/** A date of a calendar, with the ids that follow from its UID. */
interface Arrival {
  id: string;
  startsAt: Date;
  series: Pick<EventRow, 'id' | 'title' | 'sourceUid'>;
  /** The series of its UID's ordinary dates, which a date with its own text is not in. */
  mainSeriesId: string;
}

const titleAndStart = ({ title, startsAt }: Traits): string => `${+startsAt} ${title}`;
const uidAndDay = ({ sourceUid, startsAt }: Traits): string => `${dayOf(startsAt)} ${sourceUid}`;

/** A new date with the key of one that has vanished is that same date. */
function withKnownDates<Planned extends Arrival>(
  plan: Planned[],
  before: EventRow[],
  keyOf: (date: Traits) => string,
): Planned[] {
  const plannedIds = new Set(plan.map(({ id }) => id));
  const storedIds = new Set(before.map(({ id }) => id));
  const vanished = Map.groupBy(
    before.filter(({ id }) => !plannedIds.has(id)),
    keyOf,
  );
  return plan.map((date) => {
    if (storedIds.has(date.id)) return date;
    const old = vanished.get(keyOf({ ...date.series, startsAt: date.startsAt }))?.shift();
    return old ? { ...date, id: old.id } : date;
  });
}

/** A new series with a date, or else the UID, of one that has vanished is that same series. */
function withKnownSeries<Planned extends Arrival>(plan: Planned[], before: EventRow[]): Planned[] {
  const knownIds = new Map(before.map(({ seriesId }) => [seriesId, seriesId]));
  const claimed = new Set(plan.flatMap(({ series, mainSeriesId }) => [series.id, mainSeriesId]));
  function inherit(newId: string, old: EventRow | undefined): void {
    if (!old || knownIds.has(newId) || claimed.has(old.seriesId)) return;
    knownIds.set(newId, old.seriesId);
    claimed.add(old.seriesId);
  }

  const byId = new Map(before.map((row) => [row.id, row]));
  for (const { id, series } of plan) inherit(series.id, byId.get(id));
  const unclaimed = before.filter(({ seriesId }) => !claimed.has(seriesId));
  const byUid = new Map(unclaimed.map((row) => [row.sourceUid, row]));
  for (const { mainSeriesId, series } of plan) inherit(mainSeriesId, byUid.get(series.sourceUid));

  return plan.map((date) => ({
    ...date,
    series: { ...date.series, id: knownIds.get(date.series.id) ?? date.series.id },
  }));
}

/**
 * Some sources give an event a new UID on each export, or when its series is split. It keeps the
 * ids that it had, since attendance belongs to a date, and flags and decisions to a series.
 */
export function withKnownIds<Planned extends Arrival>(
  plan: Planned[],
  before: EventRow[],
): Planned[] {
  const recognized = withKnownDates(plan, before, titleAndStart);
  return withKnownSeries(withKnownDates(recognized, before, uidAndDay), before);
}
