import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { findEvents, lockSeries } from '../events/access.ts';
import type { EventRow } from '../events/access.ts';
import type { Placement } from '../events/content.ts';
import { applyPlan, derivedId, inBatches, reviseDates } from '../events/dates.ts';
import type { PlannedDate } from '../events/dates.ts';
import { searchTextOf } from '../events/search.ts';
import { withKnownIds } from './known-ids.ts';
import { placeImported } from './placement.ts';
import type { Calendar, CalendarDate } from './read.ts';
import type { CalendarSource } from './sources.ts';

/** The columns that the source decides. Moderation, for one, is not among them. */
const IMPORTED = [
  'title',
  'description',
  'place',
  'searchText',
  'category',
  'scope',
  'municipalityId',
  'province',
  'lat',
  'lng',
  'hasPin',
  'isFree',
  'allDay',
  'sourceId',
  'sourceUid',
  'sourceName',
  'sourceUrl',
] as const;

type ImportedSeries = Pick<EventRow, 'id' | (typeof IMPORTED)[number]>;

interface ImportedDate extends PlannedDate {
  series: ImportedSeries;
  mainSeriesId: string;
}

function toImported(
  ctx: Context,
  source: CalendarSource,
  home: Placement,
  { uid, slot, standsAlone, content, startsAt, endsAt }: CalendarDate,
): ImportedDate {
  const text = {
    title: content.title,
    description: content.description,
    place: content.place || source.name,
  };
  const seriesId = (key: string): string => derivedId(ctx, 'series', source.id, uid, key);
  const series = {
    ...text,
    ...placeImported(ctx, source, home, content),
    id: seriesId(standsAlone ? slot : ''),
    searchText: searchTextOf(text),
    category: source.category,
    scope: source.scope,
    isFree: source.free,
    allDay: content.allDay,
    sourceId: source.id,
    sourceUid: uid,
    sourceName: source.name,
    sourceUrl: content.url ?? source.website ?? null,
  };
  const id = derivedId(ctx, 'date', source.id, uid, slot);
  return { id, startsAt, endsAt, series, mainSeriesId: seriesId('') };
}

async function writeSeries(tx: Context, plan: ImportedDate[], before: EventRow[]): Promise<void> {
  const storedSeries = new Map(before.map((row) => [row.seriesId, row]));
  const hiddenDates = new Set(
    before.filter((row) => row.visibility === 'hidden').map(({ id }) => id),
  );
  const changed = [...Map.groupBy(plan, ({ series }) => series.id)].flatMap(([id, dates]) => {
    const series = dates[0]?.series;
    const stored = storedSeries.get(id);
    const differences = IMPORTED.filter((column) => stored?.[column] !== series?.[column]);
    if (!series || differences.length === 0) return [];
    const isEdit = differences.some((column) => column !== 'sourceUid');
    const editedAt = stored && (isEdit ? tx.clock.now() : stored.editedAt);
    // What a moderator hid does not come back by moving to a new series.
    const visibility = dates.some((date) => hiddenDates.has(date.id)) ? 'hidden' : 'visible';
    return [{ ...series, visibility, editedAt, createdAt: tx.clock.now() } as const];
  });
  const updates = [...IMPORTED, 'editedAt'].map((column) => [
    column,
    sql.ref(`excluded.${column}`),
  ]);
  for (const batch of inBatches(changed)) {
    await tx.db
      .insertInto('eventSeries')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(updates)))
      .execute();
  }
  await reviseDates(
    tx,
    changed.map(({ id }) => id),
  );
}

/** Makes the source's stored events agree with its calendar. What did not change is not written. */
export async function storeCalendar(
  tx: Context,
  source: CalendarSource,
  home: Placement,
  { dates, completeUntil, unreadableUids }: Calendar,
): Promise<void> {
  const isFromSource = sql<boolean>`s.source_id = ${source.id}`;
  await lockSeries(tx, isFromSource);
  const stored = await findEvents(tx, sql`${isFromSource} and e.ends_at > ${tx.clock.now()}`);
  const plan = withKnownIds(
    dates.map((date) => toImported(tx, source, home, date)),
    stored,
  );
  await writeSeries(tx, plan, stored);

  // A date is cancelled for being absent only where the file could have mentioned it.
  const plannedIds = new Set(plan.map(({ id }) => id));
  const unreadable = new Set<string | null>(unreadableUids);
  const isSpokenFor = ({ id, sourceUid, startsAt }: EventRow): boolean =>
    plannedIds.has(id) || (startsAt <= completeUntil && !unreadable.has(sourceUid));
  await applyPlan(tx, stored.filter(isSpokenFor), plan);

  await sql`delete from event_series s where ${isFromSource} and s.visibility = 'visible'
    and not exists (select from events where series_id = s.id)`.execute(tx.db);
}
