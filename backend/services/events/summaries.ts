import type { EventSummary } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { metersBetween } from '../distance.ts';
import type { Given, GivenPoint } from '../distance.ts';
import { presentPhoto } from '../photos/links.ts';
import type { PhotoRef } from '../photos/links.ts';
import { municipalityOf } from './municipalities.ts';

export interface SummaryQuery {
  /** Dates `e` with their series `s`, and any `where` clause. */
  from: RawBuilder<unknown>;
  /** Left out where `from` gives the dates in their order. */
  orderBy?: RawBuilder<unknown>;
  limit: number | RawBuilder<number>;
  /** A value to return beside each summary, such as its sort key. */
  extra?: RawBuilder<unknown>;
}

/** Whom the summaries are for, and when. */
export interface Onlooker {
  id: Given<string>;
  home: GivenPoint;
  now: Given<Date>;
}

/** A summary as far as the database knows it. */
export interface StoredSummary<Extra> {
  /** JSON text that lacks its closing brace. */
  fields: string;
  municipality: string;
  image: PhotoRef | null;
  extra: Extra;
}

export interface SummaryRow<Extra> {
  /** An `EventSummary` as JSON text. */
  json: string;
  extra: Extra;
}

export function eventsWhere(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`events e join event_series s on s.id = e.series_id where ${condition}`;
}

/** A timestamp column as `toISOString` would write it, in a third of the time of `iso_instant`. */
export function isoInstant(column: `${string}_at`): RawBuilder<string> {
  return sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/** The database writes the JSON, most of it ahead in `card_fields`, and a list passes it on unread. */
export function selectSummaries<Extra>(
  { id, home, now }: Onlooker,
  { from, orderBy, limit, extra = sql`null` }: SummaryQuery,
): RawBuilder<StoredSummary<Extra>> {
  const status = sql`case when s.visibility <> 'visible' then 'hidden'
    when e.state in ('cancelled', 'skipped') then 'cancelled'
    when e.ends_at <= ${now} then 'past' else 'upcoming' end`;
  const isGoing = sql`e.id = any(array(select event_id from event_attendances where user_id = ${id}))`;
  const distance = metersBetween({ lat: sql`s.lat`, lng: sql`s.lng` }, home);
  return sql`
    select concat('{"id":"', e.id, '",', s.card_fields, ',"status":"', ${status},
        '","startsAt":"', ${isoInstant('e.starts_at')}, '","endsAt":"', ${isoInstant('e.ends_at')},
        '","goingCount":', e.going_count, ',"isGoing":', (${isGoing})::text,
        ',"distanceMeters":', case when s.has_pin then ${distance}::text else 'null' end) as fields,
      s.municipality_id as municipality, ${extra} as extra,
      (select json_build_object('id', photo.id, 'withheld', photo.withheld) from photos photo
        where photo.holder_id = s.id and photo.holder_type = 'event') as image
    from ${from} ${orderBy ? sql`order by ${orderBy}` : sql``}
    limit ${typeof limit === 'number' ? sql.lit(limit) : limit}`;
}

/** Adds what only the server knows. */
export function completeSummary<Extra>(
  ctx: Context,
  { fields, municipality, image, extra }: StoredSummary<Extra>,
): SummaryRow<Extra> {
  const rest: Pick<EventSummary, 'municipality' | 'thumbnailUrl'> = {
    municipality: municipalityOf(ctx, municipality)?.municipality ?? '',
    thumbnailUrl: image && presentPhoto(ctx, image).thumbnailUrl,
  };
  return { json: `${fields},${JSON.stringify(rest).slice(1)}`, extra };
}

export function summaryOf({ json }: SummaryRow<unknown>): EventSummary {
  return JSON.parse(json) as EventSummary;
}

export async function readSummaries<Extra = null>(
  ctx: Context,
  { id, home }: Resident,
  query: SummaryQuery,
): Promise<SummaryRow<Extra>[]> {
  const onlooker = { id, home, now: ctx.clock.now() };
  const { rows } = await selectSummaries<Extra>(onlooker, query).execute(ctx.db);
  return rows.map((row) => completeSummary(ctx, row));
}
