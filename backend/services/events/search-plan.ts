import type { EventScope } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaOf, datesOnOffer, offerIn, withSeries } from './dates-on-offer.ts';
import type { Selection } from './dates-on-offer.ts';
import { readingsOf } from './search.ts';
import type { Reading } from './search.ts';

/*
 * A common word soon fills a page from the dates in order. A rare one would mean reading them all,
 * and is quicker to find through the text index. The soonest dates tell which kind a word is.
 */
const SAMPLE_DATES = 150;
const MAX_FOUND_SERIES = 300;

/** As the text index has it. */
const AREAS = sql.raw(`array[municipality_id, case scope when 'regional' then province end]`);

export interface SearchPlan {
  /** What a series `s` must meet. */
  condition: RawBuilder<SqlBool>;
  /** Set where only these few series can meet it. */
  seriesIds?: string[];
}

const NOTHING: SearchPlan = { condition: sql`false`, seriesIds: [] };

/** All that is on offer to the one who searches. */
interface Haystack extends Selection {
  area: string;
}

function everyDate({ clock }: Context, { offer, matches }: Selection): RawBuilder<unknown> {
  const window = { from: sql`${clock.now()}::timestamptz`, until: sql`'infinity'` };
  return withSeries(datesOnOffer(offer, window), matches);
}

type Frequency = 'common' | 'rare' | 'absent';

async function frequencyOf(ctx: Context, all: Haystack, reading: Reading): Promise<Frequency> {
  const size = sql.lit(SAMPLE_DATES);
  const { rows } = await sql<{ frequency: Frequency }>`
    with soonest as materialized (select s.search_text from ${everyDate(ctx, all)} limit ${size})
    select case when exists (select from soonest s where ${reading.condition}) then 'common'
      when (select count(*) from soonest) = ${size} then 'rare' else 'absent' end as frequency
  `.execute(ctx.db);
  return rows[0]?.frequency ?? 'absent';
}

/** The series on offer that hold a reading, up to one more than `MAX_FOUND_SERIES`. */
async function findSeries(ctx: Context, all: Haystack, reading: Reading): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select s.id from (select * from event_series s
      where ${AREAS} @> array[${all.area}::text] and ${reading.lookup} offset 0) s
    where ${reading.condition} and ${all.offer.inScope} and ${all.matches}
      and (select bool_or(state = 'scheduled' and ends_at > ${ctx.clock.now()})
        from events where series_id = s.id)
    limit ${sql.lit(MAX_FOUND_SERIES + 1)}`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

/** Takes the first reading of a word that some event on offer holds. */
async function planWord(ctx: Context, all: Haystack, readings: Reading[]): Promise<SearchPlan> {
  for (const reading of readings) {
    const { condition } = reading;
    const frequency = await frequencyOf(ctx, all, reading);
    const seriesIds = frequency === 'rare' ? await findSeries(ctx, all, reading) : [];
    if (frequency === 'common' || seriesIds.length > MAX_FOUND_SERIES) return { condition };
    if (seriesIds.length > 0) return { condition, seriesIds };
  }
  return NOTHING;
}

/** Every word must occur. A word that no event on offer holds as typed is taken for a typo. */
export async function planSearch(
  ctx: Context,
  resident: Resident,
  scope: EventScope,
  q: string,
): Promise<SearchPlan> {
  const area = areaOf(scope, resident);
  const all = { area, offer: offerIn(scope, area), matches: isListedFor(resident, 's') };
  let plan: SearchPlan | undefined;
  for (const readings of readingsOf(q)) {
    const word = await planWord(ctx, all, readings);
    if (word === NOTHING) return NOTHING;
    plan = {
      condition: plan ? sql`${plan.condition} and ${word.condition}` : word.condition,
      seriesIds: word.seriesIds ?? plan?.seriesIds,
    };
  }
  return plan ?? NOTHING;
}
