import type { EventSummary } from '@buurtbaken/schemas/events';
import { METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { presentPhoto } from '../photos/links.ts';
import type { PhotoRef } from '../photos/links.ts';
import { municipalityOf } from './municipalities.ts';

export interface SummaryQuery {
  /** Dates `e` with their series `s`, and any `where` clause. */
  from: RawBuilder<unknown>;
  orderBy: RawBuilder<unknown>;
  limit: number;
  /** A value to return beside each summary, such as its sort key. */
  extra?: RawBuilder<unknown>;
}

export interface SummaryRow<Extra> {
  summary: EventSummary;
  extra: Extra;
}

/** A summary as the database gives it: with the municipality's id, and the image for its link. */
interface Card<Extra> extends Omit<EventSummary, 'thumbnailUrl'> {
  thumbnailUrl: PhotoRef | null;
  extra: Extra;
}

export function eventsWhere(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`events e join event_series s on s.id = e.series_id where ${condition}`;
}

/** A timestamp column as `toISOString` would write it. */
export function isoInstant(column: `${string}_at`): RawBuilder<string> {
  return sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/** From home to the point in two columns, in whole metres. Within a province the earth is flat enough. */
export function distanceFrom(
  { home }: Resident,
  lat: `${string}lat`,
  lng: `${string}lng`,
): RawBuilder<number | null> {
  return sql`round(${sql.lit(METERS_PER_DEGREE)} * sqrt((${sql.raw(lat)} - ${home.lat}) ^ 2
    + ((${sql.raw(lng)} - ${home.lng}) * cosd((${sql.raw(lat)} + ${home.lat}) / 2)) ^ 2))::int`;
}

/** Changes the card in place: copying each would be a good part of a request's work. */
function present<Extra>(ctx: Context, card: Card<Extra>): SummaryRow<Extra> {
  const { thumbnailUrl: image, extra } = card;
  const finished: Pick<EventSummary, 'municipality' | 'thumbnailUrl'> & { extra: undefined } = {
    municipality: municipalityOf(ctx, card.municipality)?.municipality ?? '',
    thumbnailUrl: image && presentPhoto(ctx, image).thumbnailUrl,
    extra: undefined,
  };
  const fields: Omit<Card<Extra>, keyof typeof finished> = card;
  return { summary: Object.assign(fields, finished), extra };
}

/** The database builds one JSON value, which costs Node far less than rows of typed columns. */
export async function readSummaries<Extra = null>(
  ctx: Context,
  resident: Resident,
  { from, orderBy, limit, extra = sql`null` }: SummaryQuery,
): Promise<SummaryRow<Extra>[]> {
  const { rows } = await sql<{ cards: Card<Extra>[] | null }>`
    select json_agg(card) as cards from (
      select e.id, s.id as "seriesId", s.author_id as "organizerId", s.title, s.category, s.scope,
        case when s.visibility <> 'visible' then 'hidden'
          when e.state in ('cancelled', 'skipped') then 'cancelled'
          when e.ends_at <= ${ctx.clock.now()} then 'past' else 'upcoming' end as status,
        ${isoInstant('e.starts_at')} as "startsAt",
        ${isoInstant('e.ends_at')} as "endsAt",
        s.all_day as "allDay", s.repeat_every as "repeatEvery", s.place,
        s.municipality_id as municipality, s.province,
        case when s.has_pin then s.lat end as lat, case when s.has_pin then s.lng end as lng,
        case when s.has_pin then ${distanceFrom(resident, 's.lat', 's.lng')} end as "distanceMeters",
        s.price, s.is_free as "isFree", s.capacity, e.going_count as "goingCount",
        e.id = any(array(
          select event_id from event_attendances where user_id = ${resident.id})) as "isGoing",
        (select json_build_object('id', photo.id, 'withheld', photo.withheld) from photos photo
          where photo.holder_id = s.id and photo.holder_type = 'event') as "thumbnailUrl",
        ${extra} as extra
      from ${from} order by ${orderBy} limit ${sql.lit(limit)}) card`.execute(ctx.db);
  return (rows[0]?.cards ?? []).map((card) => present(ctx, card));
}
