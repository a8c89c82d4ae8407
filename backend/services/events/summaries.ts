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

/** Summaries as far as the database knows them. One row of lists is far quicker to read than many. */
export interface StoredSummaries<Extra> {
  /** A line for each: JSON text that lacks its closing brace. */
  lines: string | null;
  municipalities: string[];
  images: (PhotoRef | null)[];
  extras: Extra[];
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
  { from, orderBy, limit, extra = sql`null::int` }: SummaryQuery,
): RawBuilder<StoredSummaries<Extra>> {
  const status = sql`case when s.visibility <> 'visible' then 'hidden'
    when e.state in ('cancelled', 'skipped') then 'cancelled'
    when e.ends_at <= ${now} then 'past' else 'upcoming' end`;
  const isGoing = sql`e.id = any(array(select event_id from event_attendances where user_id = ${id}))`;
  const distance = metersBetween({ lat: sql`s.lat`, lng: sql`s.lng` }, home);
  const summaries = sql`
    select concat('{"id":"', e.id, '",', s.card_fields, ',"status":"', ${status},
        '","startsAt":"', ${isoInstant('e.starts_at')}, '","endsAt":"', ${isoInstant('e.ends_at')},
        '","goingCount":', e.going_count, ',"isGoing":', (${isGoing})::text,
        ',"distanceMeters":', case when s.has_pin then ${distance}::text else 'null' end) as line,
      s.municipality_id as municipality, ${extra} as extra,
      (select json_build_object('id', photo.id, 'withheld', photo.withheld) from photos photo
        where photo.holder_id = s.id and photo.holder_type = 'event') as image
    from ${from} ${orderBy ? sql`order by ${orderBy}` : sql``}
    limit ${typeof limit === 'number' ? sql.lit(limit) : limit}`;
  return sql`select string_agg(line, chr(10)) as lines, json_agg(municipality) as municipalities,
    json_agg(image) as images, json_agg(extra) as extras from (${summaries}) summaries`;
}

/** Adds what only the server knows. */
export function completeSummaries<Extra>(
  ctx: Context,
  { lines, municipalities, images, extras }: StoredSummaries<Extra>,
): SummaryRow<Extra>[] {
  return (lines?.split('\n') ?? []).map((line, at) => {
    const image = images[at];
    const thumbnailUrl = image ? JSON.stringify(presentPhoto(ctx, image).thumbnailUrl) : 'null';
    const name = JSON.stringify(municipalityOf(ctx, municipalities[at] ?? '')?.municipality ?? '');
    return {
      json: `${line},"municipality":${name},"thumbnailUrl":${thumbnailUrl}}`,
      extra: extras[at] as Extra,
    };
  });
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
  return rows.flatMap((stored) => completeSummaries(ctx, stored));
}
