import type { EventCategory, EventPinQuery, EventScope } from '@buurtbaken/schemas/events';
import type { Point } from '@buurtbaken/schemas/geo';
import { addDays, instantAt } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { sharedQuery } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaOf, offerIn } from './dates-on-offer.ts';
import type { Selection, Window } from './dates-on-offer.ts';
import { planSearch } from './search-plan.ts';
import type { SearchPlan } from './search-plan.ts';
import type { Onlooker } from './summaries.ts';

/** Who asks, with which filters, as the row `ask` holds it. The point is their home. */
interface Ask extends Point {
  viewer: string;
  blocked: string[];
  area: string;
  now: string;
  from: string;
  until: string;
  categories?: EventCategory[];
  free?: boolean;
}

const ASK_TYPES: Record<keyof Ask, string> = {
  viewer: 'uuid',
  blocked: 'uuid[]',
  lat: 'float8',
  lng: 'float8',
  area: 'text',
  now: 'timestamptz',
  from: 'timestamptz',
  until: 'timestamptz',
  categories: 'text[]',
  free: 'boolean',
};

export const ASKER: Onlooker = {
  id: sql`ask.viewer`,
  home: { lat: sql`ask.lat`, lng: sql`ask.lng` },
  now: sql`ask.now`,
};
export const ASKED_WINDOW: Window = { from: sql`ask.from`, until: sql`ask.until` };

function askOf(ctx: Context, resident: Resident, query: EventPinQuery): Ask {
  const now = ctx.clock.now();
  const start = query.from ? instantAt(query.from) : now;
  const end = query.to && instantAt(addDays(query.to, 1));
  return {
    viewer: resident.id,
    blocked: resident.blockedIds,
    lat: resident.home.lat,
    lng: resident.home.lng,
    area: areaOf(query.scope, resident),
    now: now.toISOString(),
    from: (start > now ? start : now).toISOString(),
    // Days gone by hold nothing, not even what is still under way.
    until: !end ? 'infinity' : end > now ? end.toISOString() : '-infinity',
    categories: query.category,
    free: query.free,
  };
}

function selectionIn(scope: EventScope, search?: SearchPlan): Selection {
  return {
    offer: { ...offerIn(scope, sql`ask.area`), seriesIds: search?.seriesIds },
    matches: sql`${isListedFor({ blockedIds: sql`ask.blocked` }, 's')}
      and (ask.categories is null or s.category = any(ask.categories))
      and (ask.free is not true or s.is_free) and ${search?.condition ?? sql`true`}`,
  };
}

/**
 * A query on the events that a resident's filters select. `ownTypes` names what else it reads from
 * the row `ask`. Requests share it, except for a search, whose words shape the query itself.
 */
export function discoveryQuery<Own, Row>(
  ownTypes: Record<keyof Own, string>,
  select: (selection: Selection) => RawBuilder<Row>,
): (ctx: Context, resident: Resident, query: EventPinQuery, own: Own) => Promise<Row> {
  const queryIn = (scope: EventScope, search?: SearchPlan) =>
    sharedQuery<Ask & Own, Row>({ ...ASK_TYPES, ...ownTypes }, select(selectionIn(scope, search)));
  const shared = { local: queryIn('local'), regional: queryIn('regional') };

  return async (ctx, resident, query, own) => {
    const { scope, q } = query;
    const read = q ? queryIn(scope, await planSearch(ctx, resident, scope, q)) : shared[scope];
    return read(ctx, { ...askOf(ctx, resident, query), ...own });
  };
}
