import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { findEvents, lockSeries } from '../events/access.ts';
import { cancelDates } from '../events/dates.ts';
import { homeOfSource } from './placement.ts';
import { MAX_DATES_PER_SOURCE, readCalendar } from './read.ts';
import { fetchCalendar, loadCalendarSources } from './sources.ts';
import type { CalendarSource } from './sources.ts';
import { storeCalendar } from './store.ts';

const MAX_NOTES_LOGGED = 20;

async function importSource(ctx: Context, source: CalendarSource): Promise<void> {
  const home = homeOfSource(ctx, source);
  const calendar = await readCalendar(await fetchCalendar(source), ctx.clock.now());
  await transaction(ctx, (tx) => storeCalendar(tx, source, home, calendar));
  const { dates, notes, unreadableUids } = calendar;
  const entry = { source: source.id, dates: dates.length, notes: notes.slice(0, MAX_NOTES_LOGGED) };
  const isPartial = unreadableUids.length > 0 || dates.length === MAX_DATES_PER_SOURCE;
  ctx.log[isPartial ? 'warn' : 'info'](entry, 'calendar imported');
}

/** Nobody would follow changes to the events of a source that is no longer listed. */
function withdrawOthers(ctx: Context, sources: readonly CalendarSource[]): Promise<void> {
  const isUnlisted = sql<boolean>`s.source_id is not null
    and s.source_id <> all(${sources.map(({ id }) => id)}::text[])`;
  return transaction(ctx, async (tx) => {
    await lockSeries(tx, isUnlisted);
    await cancelDates(tx, await findEvents(tx, sql`${isUnlisted} and e.state = 'scheduled'`));
  });
}

/** A source that fails keeps the events that it had, and does not hold up the others. */
export async function importCalendars(ctx: Context, listFile: string): Promise<void> {
  const sources = await loadCalendarSources(listFile);
  for (const source of sources) {
    await importSource(ctx, source).catch((error: Error) =>
      ctx.log.warn({ source: source.id, cause: error.message }, 'calendar not imported'),
    );
  }
  await withdrawOthers(ctx, sources);
}
