import { boundsAround } from '@buurtbaken/schemas/geo';
import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { metersBetween } from '../distance.ts';
import type { GivenPoint } from '../distance.ts';
import { DATE_COLUMNS, datesOnOffer, LAZILY, runningIn } from './dates-on-offer.ts';
import type { Offer, Window } from './dates-on-offer.ts';

/* Dates with a `rank`, lowest first. Each order reads about as many dates as the page holds. */

export const BY_RANK: RawBuilder<unknown> = sql.raw('e.rank, e.starts_at, e.id');

/** Events without a pin come after all others. */
const NO_DISTANCE = 2 ** 30;
const RING_METERS = [200, 400, 800, 1600, 3200, 6400, 12_800, 25_600];
/** Further out, a box around a circle stops making sense. */
const MAX_RING_METERS = 500_000;
const WORLD: Bounds = [-180, -90, 180, 90];

/** The distances from `nearest` up to `furthest`, and a box that holds them. */
export interface Ring {
  nearest: number;
  furthest: number;
  box: Bounds;
}

function ranked(
  dates: RawBuilder<unknown>,
  rank: RawBuilder<number>,
  condition: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  return sql`(select * from (select ${DATE_COLUMNS}, ${rank} as rank from ${dates}) e
    where ${condition} order by ${BY_RANK} ${LAZILY})`;
}

/** Later pages rank by the counts as of `lastChange`, so nothing repeats or is passed over. */
export function mostPopularFirst(
  offer: Offer,
  window: Window,
  lastChange: RawBuilder<number>,
  also: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  const since = sql`(select * from event_count_changes where id > ${lastChange} order by id ${LAZILY}) since`;
  const unchanged = sql`${runningIn(offer, window)} and id not in (select event_id from ${since})`;
  const changed = sql`(select event_id, sum(change)::int as gain from ${since} group by event_id) gains,
    lateral (select * from ${runningIn({ inScope: offer.inScope }, window)} and id = event_id offset 0) e`;
  return sql`(${ranked(unchanged, sql`-going_count`, also)}
    union all ${ranked(changed, sql`gain - going_count`, also)}
    order by rank, starts_at, id ${LAZILY})`;
}

/** Ever wider rings that together hold every distance from `fromMeters` on. */
export function ringsAround(home: Point, fromMeters: number): Ring[] {
  let nearest = Math.max(fromMeters, 0);
  const edges = RING_METERS.map((meters) => Math.ceil(Math.hypot(nearest, meters)));
  const rings: Ring[] = [];
  for (const furthest of edges.filter((meters) => meters < MAX_RING_METERS)) {
    rings.push({ nearest, furthest, box: boundsAround(home, furthest) });
    nearest = furthest;
  }
  return [...rings, { nearest, furthest: NO_DISTANCE, box: WORLD }];
}

/**
 * Sorts one ring at a time, so that a full page leaves the wider rings unread. To sort the result
 * once more would read them all.
 */
export function nearestFirst(
  offer: Offer,
  window: Window,
  home: GivenPoint,
  rings: RawBuilder<Ring[]>,
  also: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  const distance = metersBetween({ lat: sql`pin_lat`, lng: sql`pin_lng` }, home);
  const rank = sql<number>`coalesce(${distance}, ${sql.lit(NO_DISTANCE)})`;
  if (offer.seriesIds) return ranked(runningIn(offer, window), rank, also);

  const inBox = sql`${runningIn(offer, window)}
    and pin_lng between box[1] and box[3] and pin_lat between box[2] and box[4] offset 0`;
  const inRing = ranked(inBox, rank, sql`rank >= nearest and rank < furthest and ${also}`);
  const withoutPin = sql`${datesOnOffer(offer, window, sql`pin_lat is null`)} e`;
  return sql`(
    select e.* from json_to_recordset(${rings}) ring (nearest int, furthest int, box float8[]),
      lateral ${inRing} e
    union all ${ranked(withoutPin, sql.lit(NO_DISTANCE), also)} ${LAZILY})`;
}
