import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { datesOnOffer, windowOf, withSeries } from './dates-on-offer.ts';
import type { Offer } from './dates-on-offer.ts';
import { readingsOf } from './search.ts';
import type { Reading } from './search.ts';

/*
 * A common word soon fills a page from the dates in order. A rare one would mean reading them all,
 * and is quicker to find through the text index. The soonest dates tell which kind a word is.
 */
const SAMPLE_DATES = 150;
const MAX_FOUND_SERIES = 300;

/** Where to look, and what the series there must meet. */
export interface Selection {
  offer: Offer;
  matches: RawBuilder<SqlBool>;
}

interface Sample {
  size: number;
  /** Whether each reading occurs in it. */
  hits: (boolean | null)[];
}

async function sampleOffer(
  ctx: Context,
  { offer, matches }: Selection,
  readings: Reading[],
): Promise<Sample> {
  const dates = withSeries(datesOnOffer(offer, windowOf(ctx, {})), matches);
  const hits = readings.map(
    ({ condition }) => sql`exists (select from soonest s where ${condition})`,
  );
  const { rows } = await sql<Sample>`
    with soonest as materialized (select s.search_text from ${dates} limit ${sql.lit(SAMPLE_DATES)})
    select count(*) as size, array[${sql.join(hits)}] as hits from soonest`.execute(ctx.db);
  return rows[0] ?? { size: 0, hits: [] };
}

/** The series on offer that hold a reading, up to one more than `MAX_FOUND_SERIES`. */
async function findSeries(
  ctx: Context,
  { offer, matches }: Selection,
  reading: Reading,
): Promise<string[]> {
  const candidates = reading.usesIndex
    ? sql`(select * from event_series s where ${reading.condition} and ${offer.inScope} offset 0) s
      where ${matches} and (select bool_or(state = 'scheduled' and ends_at > ${ctx.clock.now()})
        from events where series_id = s.id)`
    : withSeries(datesOnOffer(offer, windowOf(ctx, {})), sql`${matches} and ${reading.condition}`);
  const { rows } = await sql<{ id: string }>`
    select distinct s.id from ${candidates} limit ${sql.lit(MAX_FOUND_SERIES + 1)}`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

/** Every word must occur. A word that no event on offer holds as typed is taken for a typo. */
export async function narrowBySearch(ctx: Context, all: Selection, q: string): Promise<Selection> {
  const nothing: Selection = { ...all, offer: { ...all.offer, seriesIds: [] } };
  const words = readingsOf(q);
  if (words.length === 0) return nothing;
  const { size, hits } = await sampleOffer(ctx, all, words.flat());
  const common = new Set(words.flat().filter((_, at) => hits[at]));

  async function choose(readings: Reading[]): Promise<[Reading, seriesIds?: string[]] | []> {
    for (const reading of readings) {
      if (common.has(reading)) return [reading];
      const found = size < SAMPLE_DATES ? [] : await findSeries(ctx, all, reading);
      if (found.length > 0) return found.length > MAX_FOUND_SERIES ? [reading] : [reading, found];
    }
    return [];
  }

  let { offer, matches } = all;
  for (const readings of words) {
    const [reading, seriesIds = offer.seriesIds] = await choose(readings);
    if (!reading) return nothing;
    offer = { ...offer, seriesIds };
    matches = sql`${matches} and ${reading.condition}`;
  }
  return { offer, matches };
}
