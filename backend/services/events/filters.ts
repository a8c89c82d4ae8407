import type { EventFilter, EventScope } from '@buurtbaken/schemas/events';
import { addDays, instantAt } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { matchesSearch } from './search.ts';

/** Two instants, as SQL. The first is never in the past: what has ended is not on offer. */
export interface Window {
  from: RawBuilder<unknown>;
  until?: RawBuilder<unknown>;
}

export function windowOf(ctx: Context, { from, to }: { from?: Day; to?: Day }): Window {
  const now = ctx.clock.now();
  const start = from ? instantAt(from) : now;
  const opens = sql`${start > now ? start : now}::timestamptz`;
  if (!to) return { from: opens };
  const end = instantAt(addDays(to, 1));
  // Days gone by hold nothing, not even what is still under way.
  return { from: opens, until: sql`${end > now ? end : '-infinity'}::timestamptz` };
}

/**
 * The dates in the resident's scope that run at some time in the window, soonest first. Those of a
 * day at most are found by their start alone; the few long ones have their own part of the index.
 */
export function datesOnOffer(
  { neighborhood }: Resident,
  scope: EventScope,
  { from, until }: Window,
  also: RawBuilder<SqlBool> = sql`true`,
): RawBuilder<unknown> {
  const inScope =
    scope === 'local'
      ? sql`e.municipality_id = ${neighborhood.municipalityId}`
      : sql`e.scope = 'regional' and e.province = ${neighborhood.province}`;
  const part = (length: RawBuilder<SqlBool>): RawBuilder<unknown> => sql`(
    select * from events e where e.state = 'scheduled' and ${inScope} and ${length}
      and e.ends_at > ${from} and ${until ? sql`e.starts_at < ${until}` : sql`true`} and ${also}
    order by e.starts_at, e.id)`;
  return sql`(${part(sql`not e.is_long and e.starts_at > ${from} - interval '24 hours'`)}
    union all ${part(sql`e.is_long`)})`;
}

export function holdsEvent(
  dates: RawBuilder<unknown>,
  condition: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  return sql`exists (
    select from ${dates} e join event_series s on s.id = e.series_id where ${condition})`;
}

/** The conditions on the series: who may see it, its category, its price and its text. */
export async function matchesFilter(
  ctx: Context,
  resident: Resident,
  { scope, category, free, q }: EventFilter,
): Promise<RawBuilder<SqlBool>> {
  const isListed = isListedFor(resident, 's');
  const conditions = [isListed];
  if (category) conditions.push(sql`s.category = any(${category}::text[])`);
  if (free) conditions.push(sql`s.is_free`);
  if (q) {
    const offer = datesOnOffer(resident, scope, windowOf(ctx, {}));
    conditions.push(
      await matchesSearch(ctx, q, (word) => holdsEvent(offer, sql`${isListed} and ${word}`)),
    );
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}
