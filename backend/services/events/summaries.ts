import type { EventSummary } from '@buurtbaken/schemas/events';
import { distanceMeters } from '@buurtbaken/schemas/geo';
import type { Point } from '@buurtbaken/schemas/geo';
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

/** The part of a summary that is the same for everyone. */
export interface Card {
  /** JSON text that lacks its closing brace. */
  shared: string;
  pin: Point | null;
}

interface CardRow<Extra> {
  fields: string;
  municipality: string;
  image: PhotoRef | null;
  lat: number | null;
  lng: number;
  isGoing: boolean;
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

export function isAttendedBy(userId: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`(e.id = any(array(select event_id from event_attendances where user_id = ${userId})))`;
}

const PLAIN_FIELDS =
  sql.raw(`e.id, s.id as "seriesId", s.author_id as "organizerId", s.title, s.category, s.scope,
  ${isoText('e.starts_at')} as "startsAt", ${isoText('e.ends_at')} as "endsAt",
  s.all_day as "allDay", s.repeat_every as "repeatEvery", s.place, s.province,
  case when s.has_pin then s.lat end as lat, case when s.has_pin then s.lng end as lng,
  s.price, s.is_free as "isFree", s.capacity, e.going_count as "goingCount"`);

function toCard(ctx: Context, { fields, municipality, image, lat, lng }: CardRow<unknown>): Card {
  const rest: Pick<EventSummary, 'municipality' | 'thumbnailUrl'> = {
    municipality: municipalityOf(ctx, municipality)?.municipality ?? '',
    thumbnailUrl: image && presentPhoto(ctx, image).thumbnailUrl,
  };
  return {
    shared: [fields.slice(0, -1), JSON.stringify(rest).slice(1, -1)].join(),
    pin: lat === null ? null : { lat, lng },
  };
}

/** The card as this resident's `EventSummary`, in JSON text. */
export function personalize({ shared, pin }: Card, { home }: Resident, isGoing: boolean): string {
  const distance = pin && Math.round(distanceMeters(home, pin));
  return `${shared},"distanceMeters":${distance},"isGoing":${isGoing}}`;
}

export function summaryOf({ json }: SummaryRow<unknown>): EventSummary {
  return JSON.parse(json) as EventSummary;
}

/** The database writes the JSON and a list passes it on unread, which spares Node most of the work. */
export async function readSummaries<Extra = null>(
  ctx: Context,
  resident: Resident,
  { from, orderBy, limit, extra = sql`null` }: SummaryQuery,
): Promise<(SummaryRow<Extra> & { card: Card })[]> {
  const { rows } = await sql<CardRow<Extra>>`
    select s.municipality_id as municipality, case when s.has_pin then s.lat end as lat, s.lng,
      ${isAttendedBy(resident.id)} as is_going, ${extra} as extra,
      (select json_build_object('id', photo.id, 'withheld', photo.withheld) from photos photo
        where photo.holder_id = s.id and photo.holder_type = 'event') as image,
      (select row_to_json(card)::text from (select ${PLAIN_FIELDS},
        case when s.visibility <> 'visible' then 'hidden'
          when e.state in ('cancelled', 'skipped') then 'cancelled'
          when e.ends_at <= ${ctx.clock.now()} then 'past' else 'upcoming' end as status
      ) card) as fields
    from ${from} order by ${orderBy} limit ${sql.lit(limit)}`.execute(ctx.db);
  return rows.map((row) => {
    const card = toCard(ctx, row);
    return { card, json: personalize(card, resident, row.isGoing), extra: row.extra };
  });
}
