import type { CalendarFeed, CalendarLink } from '@buurtbaken/schemas/events';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { isSameSecret, sign } from '../../core/secrets.ts';
import { isListedFor } from '../visibility.ts';
import { findEvents, openEvent } from './access.ts';
import type { EventRow } from './access.ts';
import type { Reader } from './detail.ts';
import { writeCalendar } from './icalendar.ts';

export const CALENDAR_LINK_MS = 10 * MINUTE_MS;
const FEED_HISTORY_MS = 90 * DAY_MS;
const FEED_REFRESH_SECONDS = HOUR_MS / 1000;

interface SignedLink {
  id: string;
  signature: string;
}

/** It covers the visibility, so hiding an event ends the links to it. */
function eventSignature(ctx: Context, { id, visibility }: EventRow, expires: number): string {
  return sign(ctx, 'calendar-file', id, visibility, expires);
}

export async function exportEvent(ctx: Context, reader: Reader, id: string): Promise<string> {
  return writeCalendar(reader.origin, [await openEvent(ctx, reader.resident, id)]);
}

/** A phone hands the file to its calendar app only through the browser, which has no session. */
export async function createCalendarLink(
  ctx: Context,
  { resident, origin }: Reader,
  id: string,
): Promise<CalendarLink> {
  const expires = ctx.clock.now().getTime() + CALENDAR_LINK_MS;
  const signature = eventSignature(ctx, await openEvent(ctx, resident, id), expires);
  return { url: `${origin}/calendars/events/${id}/${expires}/${signature}/event.ics` };
}

export async function exportLinkedEvent(
  ctx: Context,
  origin: string,
  { id, expires, signature }: SignedLink & { expires: number },
): Promise<string> {
  const [event] = await findEvents(ctx, sql`e.id = ${id}`);
  const isValid =
    event &&
    expires > ctx.clock.now().getTime() &&
    isSameSecret(signature, eventSignature(ctx, event, expires));
  if (!isValid) throw notFound('calendar file');
  return writeCalendar(origin, [event]);
}

function feedSignature(ctx: Context, id: string): string {
  return sign(ctx, 'calendar-feed', id);
}

function presentFeed(ctx: Context, origin: string, feed: { id: string } | undefined): CalendarFeed {
  if (!feed) return { url: null };
  return { url: `${origin}/calendars/feeds/${feed.id}/${feedSignature(ctx, feed.id)}/events.ics` };
}

export async function getFeed(ctx: Context, { resident, origin }: Reader): Promise<CalendarFeed> {
  const feed = await ctx.db
    .selectFrom('calendarFeeds')
    .select('id')
    .where('userId', '=', resident.id)
    .executeTakeFirst();
  return presentFeed(ctx, origin, feed);
}

/** Any earlier address stops working. */
export async function renewFeed(ctx: Context, { resident, origin }: Reader): Promise<CalendarFeed> {
  const feed = await ctx.db
    .insertInto('calendarFeeds')
    .values({ userId: resident.id })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ id: sql`excluded.id` }))
    .returning('id')
    .executeTakeFirst();
  return presentFeed(ctx, origin, feed);
}

export async function revokeFeed(ctx: Context, userId: string): Promise<CalendarFeed> {
  await ctx.db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  return { url: null };
}

export async function exportFeed(ctx: Context, origin: string, link: SignedLink): Promise<string> {
  const owner =
    isSameSecret(link.signature, feedSignature(ctx, link.id)) &&
    (await ctx.db
      .selectFrom('calendarFeeds')
      .select([
        'userId',
        sql<string[]>`array(select blocked_id::text from blocks where blocker_id = user_id)`.as(
          'blockedIds',
        ),
      ])
      .where('id', '=', link.id)
      .executeTakeFirst());
  if (!owner) throw notFound('calendar');
  const events = await findEvents(
    ctx,
    sql`e.id in (select event_id from event_attendances where user_id = ${owner.userId})
      and e.ends_at > ${addMs(ctx.clock.now(), -FEED_HISTORY_MS)} and ${isListedFor(owner, 's')}`,
  );
  return writeCalendar(origin, events, { name: 'Buurtbaken', ttl: FEED_REFRESH_SECONDS });
}
