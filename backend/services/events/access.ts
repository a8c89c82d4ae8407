import type { Selectable } from 'kysely';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../core/errors.ts';
import type { EventSeriesTable, EventsTable } from '../../core/tables/events.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isOpenTo } from '../visibility.ts';

/** One date with all that its series holds. In this folder's SQL, `e` is the date and `s` the series. */
export type EventRow = Selectable<EventsTable> & Omit<Selectable<EventSeriesTable>, 'id'>;

/** What the resident's Local and Regional lists hold between them. */
function isInAreaOf({ neighborhood }: Resident): RawBuilder<SqlBool> {
  return sql`(s.municipality_id = ${neighborhood.municipalityId}
    or (s.scope = 'regional' and s.province = ${neighborhood.province}))`;
}

/** Those who are going keep an event when either of them moves, and a public one is for all. */
export function eventIsOpenTo(resident: Resident): RawBuilder<SqlBool> {
  const isWithinReach = sql<SqlBool>`(${isInAreaOf(resident)} or s.is_public or exists (
    select from events sibling join event_attendances going on going.event_id = sibling.id
    where sibling.series_id = s.id and going.user_id = ${resident.id}))`;
  return isOpenTo(resident, 's', isWithinReach);
}

export function findEvents(ctx: Context, which: RawBuilder<SqlBool>): Promise<EventRow[]> {
  return ctx.db
    .selectFrom('events as e')
    .innerJoin('eventSeries as s', 's.id', 'e.seriesId')
    .selectAll('s')
    .selectAll('e')
    .where(which)
    .orderBy('e.startsAt')
    .execute();
}

/** Every write to a series, its dates or their attendance takes this one lock first. */
export async function lockSeries(tx: Context, which: RawBuilder<SqlBool>): Promise<void> {
  await tx.db
    .selectFrom('eventSeries as s')
    .select('s.id')
    .where(which)
    .orderBy('s.id')
    .forUpdate()
    .execute();
}

export function lockSeriesOf(tx: Context, eventId: string): Promise<void> {
  return lockSeries(tx, sql`s.id = (select series_id from events where id = ${eventId})`);
}

/** The event, if the resident may see it. Inside a transaction, its series is locked. */
export async function openEvent(ctx: Context, resident: Resident, id: string): Promise<EventRow> {
  if (ctx.db.isTransaction) await lockSeriesOf(ctx, id);
  const [event] = await findEvents(ctx, sql`e.id = ${id} and ${eventIsOpenTo(resident)}`);
  if (!event) throw notFound('event');
  return event;
}

export async function openOwnEvent(tx: Context, resident: Resident, id: string): Promise<EventRow> {
  const event = await openEvent(tx, resident, id);
  if (event.authorId !== resident.id) {
    throw new Refusal('forbidden', 'Only the organiser can change this event.');
  }
  return event;
}

export function isUpcoming(
  ctx: Context,
  { state, endsAt }: Pick<EventRow, 'state' | 'endsAt'>,
): boolean {
  return state === 'scheduled' && endsAt > ctx.clock.now();
}

/** The same rule in SQL. */
export function whereUpcoming(ctx: Context): RawBuilder<SqlBool> {
  return sql`(e.state = 'scheduled' and e.ends_at > ${ctx.clock.now()})`;
}

export function isCalledOff({ state }: EventRow): boolean {
  return state === 'cancelled' || state === 'skipped';
}

export function refuseIfClosed(ctx: Context, event: EventRow): void {
  if (!isUpcoming(ctx, event) || event.visibility !== 'visible') {
    throw new Refusal('event_closed', 'This event is over, cancelled or hidden.');
  }
}
