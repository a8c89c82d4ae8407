import type { EventDetail, SeriesDate } from '@buurtbaken/schemas/events';
import type { ModerationState } from '@buurtbaken/schemas/common';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { PersonRow } from '../accounts/people.ts';
import type { Resident } from '../accounts/viewer.ts';
import { selectPhotos } from '../photos/attachments.ts';
import { presentPhoto } from '../photos/links.ts';
import type { PhotoRef } from '../photos/links.ts';
import { eventIsOpenTo } from './access.ts';
import { BY_START } from './dates-on-offer.ts';
import { eventsWhere, isoInstant, readSummaries, summaryOf } from './summaries.ts';

/** Enough for a year of weekly dates. An imported series can have more. */
const MAX_OTHER_DATES = 60;

/** A resident, and the address at which they reach the server. */
export interface Reader {
  resident: Resident;
  origin: string;
}

interface Details extends Pick<
  EventDetail,
  'description' | 'source' | 'repeat' | 'skipped' | 'isPublic'
> {
  organizer: PersonRow | null;
  images: PhotoRef[];
  otherDates: SeriesDate[];
  moderation: ModerationState;
  editedAt: string | null;
}

export function appLink(origin: string, id: string): string {
  return `${origin}/app/events/${id}`;
}

export function shareLink(origin: string, event: { id: string; isPublic: boolean }): string {
  return event.isPublic ? `${origin}/e/${event.id}` : appLink(origin, event.id);
}

function selectOtherDates(ctx: Context, resident: Resident): RawBuilder<SeriesDate[]> {
  return sql`(select coalesce(json_agg(other), '[]') from (
    select o.id, ${isoInstant('o.starts_at')} as "startsAt", ${isoInstant('o.ends_at')} as "endsAt",
      case o.state when 'skipped' then 'cancelled' else 'upcoming' end as status,
      o.state = 'skipped' as skipped, o.going_count as "goingCount",
      exists (select from event_attendances
        where event_id = o.id and user_id = ${resident.id}) as "isGoing"
    from events o where o.series_id = s.id and o.id <> e.id
      and o.state in ('scheduled', 'skipped') and o.ends_at > ${ctx.clock.now()}
    order by o.starts_at limit ${sql.lit(MAX_OTHER_DATES)}) other)`;
}

async function readDetail(
  ctx: Context,
  { resident, origin }: Reader,
  where: RawBuilder<SqlBool>,
): Promise<EventDetail> {
  const [row] = await readSummaries<Details>(ctx, resident, {
    from: eventsWhere(where),
    orderBy: BY_START,
    limit: 1,
    extra: sql`json_build_object(
      'description', s.description,
      'organizer', ${selectPerson(ctx, 's.authorId')},
      'source', case when s.source_id is not null
        then json_build_object('name', s.source_name, 'url', s.source_url) end,
      'images', ${selectPhotos('event', 's.id')},
      'repeat', case when s.repeat_every is not null
        then json_build_object('every', s.repeat_every, 'until', s.repeat_until) end,
      'skipped', e.state = 'skipped',
      'otherDates', ${selectOtherDates(ctx, resident)},
      'isPublic', s.is_public,
      'moderation', s.visibility,
      'editedAt', ${isoInstant('s.edited_at')})`,
  });
  if (!row) throw notFound('event');
  const summary = summaryOf(row);
  const {
    images: [photo],
    organizer,
    ...details
  } = row.extra;
  const image = photo ? presentPhoto(ctx, photo) : null;
  return {
    ...summary,
    ...details,
    organizer: presentPerson(ctx, organizer),
    image,
    imageUrl: image?.url ?? null,
    isMine: summary.organizerId === resident.id,
    shareUrl: shareLink(origin, { id: summary.id, isPublic: details.isPublic }),
  };
}

export function getEvent(ctx: Context, reader: Reader, id: string): Promise<EventDetail> {
  return readDetail(ctx, reader, sql`e.id = ${id} and ${eventIsOpenTo(reader.resident)}`);
}

/** The answer to a write, which has checked access itself: leaving an event can end that access. */
export function presentEvent(ctx: Context, reader: Reader, id: string): Promise<EventDetail> {
  return readDetail(ctx, reader, sql`e.id = ${id}`);
}
