import type { EventQuery, EventScope } from '@buurtbaken/schemas/events';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { batched } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import {
  areaOf,
  BY_START,
  datesOnOffer,
  instantsOf,
  offerIn,
  withSeries,
} from './dates-on-offer.ts';
import { isAttendedBy, personalize } from './summaries.ts';
import type { Card, SummaryRow } from './summaries.ts';

/*
 * A whole town opens the Events tab on the same few cards, so their text is kept. The database still
 * decides on every request which dates this resident sees, and in which version: nothing hidden,
 * blocked or changed can come from here, on any number of servers.
 */

/** The first pages of all municipalities and provinces, at about a kilobyte a card. */
const MAX_CARDS = 12_000;
/** Well within the life of the image link in a card. */
const CARD_MS = 6 * HOUR_MS;
const PAGES_PER_QUERY = 8;

/** Differs after any change to a card. PostgreSQL gives a row a new `xmin` on each update. */
export const VERSION: RawBuilder<string> = sql.raw(`concat_ws(' ', e.id, s.xmin, e.going_count,
  date_part('epoch', e.starts_at)::bigint, date_part('epoch', e.ends_at)::bigint)`);

const cards = new LRUCache<string, Card & { madeAt: number }>({ max: MAX_CARDS });

interface Page {
  viewer: string;
  blocked: string[];
  area: string;
  from: string;
  until: string;
  size: number;
}

/** For each page its dates' versions, each after a 1 if the viewer is going and a 0 if not. */
function versionReader(scope: EventScope): (ctx: Context, page: Page) => Promise<string[]> {
  const dates = withSeries(
    datesOnOffer(offerIn(scope, sql`page.area`), { from: sql`page.from`, until: sql`page.until` }),
    isListedFor({ blockedIds: sql`page.blocked` }, 's'),
  );
  return batched(async (ctx, pages: readonly Page[]) => {
    const { rows } = await sql<{ versions: string }>`
      select array_to_string(array(
        select ${isAttendedBy(sql`page.viewer`)}::int || ${VERSION}
        from ${dates} order by ${BY_START} limit page.size), ',') as versions
      from rows from (json_to_recordset(${JSON.stringify(pages)}) as (viewer uuid, blocked uuid[],
        area text, "from" timestamptz, until timestamptz, size int)) with ordinality page
      order by ordinality`.execute(ctx.db);
    return rows.map(({ versions }) => (versions ? versions.split(',') : []));
  }, PAGES_PER_QUERY);
}

const readVersions = { local: versionReader('local'), regional: versionReader('regional') };

/** Takes rows that were read with their `VERSION`. */
export function rememberCards(ctx: Context, rows: readonly { card: Card; extra: string }[]): void {
  const madeAt = ctx.clock.now().getTime();
  for (const { card, extra: version } of rows) cards.set(version, { ...card, madeAt });
}

/** The page and one date more, or undefined if a card has yet to be read. */
export async function recallFirstPage(
  ctx: Context,
  resident: Resident,
  query: EventQuery,
): Promise<SummaryRow<null>[] | undefined> {
  const versions = await readVersions[query.scope](ctx, {
    viewer: resident.id,
    blocked: resident.blockedIds,
    area: areaOf(query.scope, resident),
    size: query.limit + 1,
    ...instantsOf(ctx, query),
  });
  const oldest = ctx.clock.now().getTime() - CARD_MS;
  const rows = [];
  for (const version of versions) {
    const card = cards.get(version.slice(1));
    if (!card || card.madeAt < oldest) return undefined;
    rows.push({ json: personalize(card, resident, version.startsWith('1')), extra: null });
  }
  return rows;
}
