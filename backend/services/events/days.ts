import type { EventDays, EventMonthQuery } from '@buurtbaken/schemas/events';
import { TIME_ZONE } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { discoveryQuery } from './asking.ts';
import { datesOnOffer, withSeries } from './dates-on-offer.ts';
import type { Selection, Window } from './dates-on-offer.ts';

const ZONE = sql.lit(TIME_ZONE);
const DAY: Window = { from: sql`greatest(opens, ask.now)`, until: sql`closes` };

function hasEvent({ offer, matches }: Selection, window: Window): RawBuilder<SqlBool> {
  return sql`(select true from ${withSeries(datesOnOffer(offer, window), matches)} limit 1)`;
}

/*
 * One event marks a day, so a busy city costs no more than a village. One that starts that day is
 * found at once; one that runs on from earlier is only sought without it.
 */
const readDays = discoveryQuery<{ first: string }, EventDays>(
  { first: 'date' },
  (selection) => sql`select array(
    select to_char(day, 'YYYY-MM-DD')
    from generate_series(ask.first::timestamp, ask.first + interval '1 month -1 day', '1 day') day,
      lateral (select day at time zone ${ZONE} as opens,
        (day + interval '1 day') at time zone ${ZONE} as closes offset 0) hours
    where closes > ask.now and coalesce(
      ${hasEvent(selection, { ...DAY, earliestStart: DAY.from })}, ${hasEvent(selection, DAY)})
    order by day) as days`,
);

export function listEventDays(
  ctx: Context,
  resident: Resident,
  query: EventMonthQuery,
): Promise<EventDays> {
  return readDays(ctx, resident, query, { first: `${query.month}-01` });
}
