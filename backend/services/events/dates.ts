import type { Repeat } from '@buurtbaken/schemas/events';
import type { Day } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { idFromName } from '../../core/ids.ts';
import { sign } from '../../core/secrets.ts';
import type { EventArea } from '../../core/tables/events.ts';
import { isUpcoming } from './access.ts';
import type { EventRow } from './access.ts';
import { notifyAttendees } from './notices.ts';
import { daysBetween, onDay, repeatDays } from './recurrence.ts';
import type { Times } from './recurrence.ts';

/** Keeps a statement well within the number of parameters that a query can have. */
const ROWS_PER_INSERT = 1000;

type Whereabouts = Pick<EventRow, 'place' | 'hasPin' | 'lat' | 'lng'>;

export interface PlannedDate extends Times {
  id: string;
  series: EventArea & Whereabouts & { id: string };
}

/** The same UUID for the same parts. It is keyed, so nobody can claim one ahead as their own `id`. */
export function derivedId(ctx: Context, ...parts: (string | number)[]): string {
  return idFromName(sign(ctx, 'event', ...parts));
}

export function* inBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let at = 0; at < rows.length; at += ROWS_PER_INSERT) {
    yield rows.slice(at, at + ROWS_PER_INSERT);
  }
}

/** The first date has its series' id, and each other one follows from its place in the series. */
export function planDates(
  ctx: Context,
  series: PlannedDate['series'],
  times: Times,
  firstDay: Day,
  repeat: Repeat | null,
): PlannedDate[] {
  return (repeat ? repeatDays(firstDay, repeat) : [firstDay]).map((day) => ({
    ...onDay(times, day),
    id: day === firstDay ? series.id : derivedId(ctx, series.id, daysBetween(firstDay, day)),
    series,
  }));
}

function isSamePlace(a: Whereabouts, b: Whereabouts): boolean {
  const isSamePin = a.hasPin === b.hasPin && (!a.hasPin || (a.lat === b.lat && a.lng === b.lng));
  return isSamePin && a.place === b.place;
}

export function isSameTime(a: Times, b: Times): boolean {
  return +a.startsAt === +b.startsAt && +a.endsAt === +b.endsAt;
}

async function writeDates(tx: Context, dates: PlannedDate[]): Promise<void> {
  const rows = dates.map(({ id, startsAt, endsAt, series }) => ({
    id,
    startsAt,
    endsAt,
    seriesId: series.id,
    scope: series.scope,
    municipalityId: series.municipalityId,
    province: series.province,
    pinLat: series.hasPin ? series.lat : null,
    pinLng: series.hasPin ? series.lng : null,
  }));
  for (const batch of inBatches(rows)) {
    await tx.db
      .insertInto('events')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          seriesId: ref('excluded.seriesId'),
          scope: ref('excluded.scope'),
          municipalityId: ref('excluded.municipalityId'),
          province: ref('excluded.province'),
          pinLat: ref('excluded.pinLat'),
          pinLng: ref('excluded.pinLng'),
          startsAt: ref('excluded.startsAt'),
          endsAt: ref('excluded.endsAt'),
          state: sql`case events.state when 'skipped' then 'skipped' else 'scheduled' end`,
          revision: sql`events.revision + 1`,
        })),
      )
      .execute();
  }
}

export async function setState(
  tx: Context,
  dates: readonly EventRow[],
  state: EventRow['state'],
): Promise<void> {
  if (dates.length === 0) return;
  await tx.db
    .updateTable('events')
    .set({ state, revision: sql`revision + 1` })
    .where(sql<boolean>`id = any(${dates.map(({ id }) => id)}::uuid[])`)
    .execute();
}

/** Calls off those of the dates that are still to come, and tells whoever was going. */
export async function cancelDates(tx: Context, dates: readonly EventRow[]): Promise<void> {
  const isOpen = ({ state, endsAt }: EventRow): boolean =>
    state !== 'cancelled' && endsAt > tx.clock.now();
  await setState(tx, dates.filter(isOpen), 'cancelled');
  await notifyAttendees(
    tx,
    'event_cancelled',
    // The guests of a hidden event have been told already.
    dates.filter((date) => isUpcoming(tx, date) && date.visibility !== 'hidden'),
  );
}

/**
 * Makes the stored dates agree with the plan. Dates keep their id, and with it their attendance.
 * `before` is what was stored, read before any change to the series.
 */
export async function applyPlan(
  tx: Context,
  before: readonly EventRow[],
  plan: readonly PlannedDate[],
): Promise<void> {
  const now = tx.clock.now();
  const unplanned = new Map(before.map((row) => [row.id, row]));
  const toWrite: PlannedDate[] = [];
  const changed: EventRow[] = [];
  const moved: string[] = [];
  for (const date of plan) {
    const old = unplanned.get(date.id);
    unplanned.delete(date.id);
    if (date.endsAt <= now && (!old || old.endsAt <= now)) continue;
    const isNews =
      old &&
      (old.state === 'cancelled' || !isSameTime(old, date) || !isSamePlace(old, date.series));
    if (!old || isNews || old.seriesId !== date.series.id) toWrite.push(date);
    if (isNews && old.state !== 'skipped') changed.push(old);
    if (old && +old.startsAt !== +date.startsAt) moved.push(old.id);
  }
  await writeDates(tx, toWrite);
  await cancelDates(tx, [...unplanned.values()]);
  await notifyAttendees(tx, 'event_changed', changed);
  if (moved.length === 0) return;
  await tx.db
    .updateTable('eventAttendances')
    .set({ reminded: false })
    .where(sql<boolean>`event_id = any(${moved}::uuid[])`)
    .execute();
}

/** Makes calendar apps take a new version of the series' dates. */
export async function reviseDates(tx: Context, seriesIds: readonly string[]): Promise<void> {
  await tx.db
    .updateTable('events')
    .set({ revision: sql`revision + 1` })
    .where(sql<boolean>`series_id = any(${seriesIds}::uuid[])`)
    .execute();
}
