import { EVENT_PINS_PER_REPLY } from '@buurtbaken/schemas/events';
import type { EventPinQuery } from '@buurtbaken/schemas/events';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { ASKED_WINDOW, ASKER, discoveryQuery } from './asking.ts';
import { BY_START, datesOnOffer, withSeries } from './dates-on-offer.ts';
import { listJson } from './paging.ts';
import { completeSummaries, selectSummaries } from './summaries.ts';

/** Only a series that repeats or was imported can have another date to come. */
const IS_SOONEST = sql`((s.repeat_every is null and s.source_id is null) or not exists (
  select from (
    select * from events where series_id = s.id and starts_at <= e.starts_at
    order by starts_at desc offset 0) earlier
  where state = 'scheduled' and ends_at > ${ASKED_WINDOW.from} and (starts_at, id) < (${BY_START})))`;

const readPins = discoveryQuery({}, ({ offer, matches }) =>
  selectSummaries(ASKER, {
    from: withSeries(
      datesOnOffer(offer, ASKED_WINDOW, sql`pin_lat is not null`),
      sql`s.has_pin and ${matches} and ${IS_SOONEST}`,
    ),
    orderBy: BY_START,
    limit: EVENT_PINS_PER_REPLY + 1,
  }),
);

/** `EventPins` as JSON text. */
export async function listEventPins(
  ctx: Context,
  resident: Resident,
  query: EventPinQuery,
): Promise<string> {
  const rows = completeSummaries(ctx, await readPins(ctx, resident, query, {}));
  return listJson(rows.slice(0, EVENT_PINS_PER_REPLY), {
    nextCursor: null,
    capped: rows.length > EVENT_PINS_PER_REPLY,
  });
}
