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
  /** An `EventSummary` as JSON text. */
  json: string;
  extra: Extra;
}

interface Card<Extra> {
  /** All but the two fields that the database cannot know. */
  fields: string;
  municipality: string;
  image: PhotoRef | null;
  extra: Extra;
}

export function eventsWhere(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`events e join event_series s on s.id = e.series_id where ${condition}`;
}

/** A timestamp column as `toISOString` would write it. */
function isoText(column: `${string}_at`): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function isoInstant(column: `${string}_at`): RawBuilder<string> {
  return sql.raw(isoText(column));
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

const PLAIN_FIELDS =
  sql.raw(`e.id, s.id as "seriesId", s.author_id as "organizerId", s.title, s.category, s.scope,
  ${isoText('e.starts_at')} as "startsAt", ${isoText('e.ends_at')} as "endsAt",
  s.all_day as "allDay", s.repeat_every as "repeatEvery", s.place, s.province,
  case when s.has_pin then s.lat end as lat, case when s.has_pin then s.lng end as lng,
  s.price, s.is_free as "isFree", s.capacity, e.going_count as "goingCount"`);

function finish<Extra>(
  ctx: Context,
  { fields, municipality, image, extra }: Card<Extra>,
): SummaryRow<Extra> {
  const rest: Pick<EventSummary, 'municipality' | 'thumbnailUrl'> = {
    municipality: municipalityOf(ctx, municipality)?.municipality ?? '',
    thumbnailUrl: image && presentPhoto(ctx, image).thumbnailUrl,
  };
  return { json: `${fields.slice(0, -1)},${JSON.stringify(rest).slice(1)}`, extra };
}

export function summaryOf({ json }: SummaryRow<unknown>): EventSummary {
  return JSON.parse(json) as EventSummary;
}

/** The database writes the JSON and a list passes it on unread, which spares Node most of the work. */
export async function readSummaries<Extra = null>(
  ctx: Context,
  resident: Resident,
  { from, orderBy, limit, extra = sql`null` }: SummaryQuery,
): Promise<SummaryRow<Extra>[]> {
  const { rows } = await sql<Card<Extra>>`
    select s.municipality_id as municipality, ${extra} as extra,
      (select json_build_object('id', photo.id, 'withheld', photo.withheld) from photos photo
        where photo.holder_id = s.id and photo.holder_type = 'event') as image,
      (select row_to_json(card)::text from (select ${PLAIN_FIELDS},
        case when s.visibility <> 'visible' then 'hidden'
          when e.state in ('cancelled', 'skipped') then 'cancelled'
          when e.ends_at <= ${ctx.clock.now().toISOString()} then 'past' else 'upcoming' end as status,
        case when s.has_pin then ${distanceFrom(resident, 's.lat', 's.lng')} end as "distanceMeters",
        e.id = any(array(
          select event_id from event_attendances where user_id = ${resident.id})) as "isGoing"
      ) card) as fields
    from ${from} order by ${orderBy} limit ${sql.lit(limit)}`.execute(ctx.db);
  return rows.map((card) => finish(ctx, card));
}
