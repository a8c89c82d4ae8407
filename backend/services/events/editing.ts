import { isDeepStrictEqual } from 'node:util';
import { lastRepeatDay } from '@buurtbaken/schemas/event-rules';
import { schedule } from '@buurtbaken/schemas/events';
import type { EventChange, Repeat } from '@buurtbaken/schemas/events';
import { dayOf, instantAt } from '@buurtbaken/schemas/time';
import type { Day } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { invalidField, parseOrRefuse } from '../../core/errors.ts';
import type { Resident } from '../accounts/viewer.ts';
import { findEvents, openOwnEvent, refuseIfClosed } from './access.ts';
import type { EventRow } from './access.ts';
import { placeEvent, priceColumns, refuseIfPast, setImage } from './content.ts';
import { applyPlan, isSameTime, planDates, reviseDates } from './dates.ts';
import type { PlannedDate } from './dates.ts';
import type { Times } from './recurrence.ts';
import { searchTextOf } from './search.ts';

interface NewSchedule {
  times: Times;
  firstDay: Day;
  repeat: Repeat | null;
}

/** A time that stays as it is may lie in the past, so an event under way can still be corrected. */
function changedTimes(ctx: Context, event: EventRow, change: EventChange): Times {
  const changed = (field: keyof Times): Date => {
    const instant = new Date(change[field] ?? event[field]);
    if (+instant !== +event[field]) refuseIfPast(ctx, field, instant);
    return instant;
  };
  return { startsAt: changed('startsAt'), endsAt: changed('endsAt') };
}

function changedSchedule(ctx: Context, event: EventRow, change: EventChange): NewSchedule {
  const times = changedTimes(ctx, event, change);
  const day = dayOf(times.startsAt);
  const { repeatEvery: every, repeatUntil: until, repeatFrom: firstDay } = event;
  if (!every || !until || !firstDay) return { times, firstDay: day, repeat: change.repeat ?? null };

  if (day !== dayOf(event.startsAt)) {
    throw invalidField('startsAt', 'day_fixed', 'A date of a series can be skipped, not moved.');
  }
  // No longer repeating means that this date is the last.
  if (change.repeat === null) {
    return { times, firstDay, repeat: day === firstDay ? null : { every, until: day } };
  }
  const repeat = change.repeat ?? { every, until };
  if (repeat.every !== every) {
    throw invalidField('repeat.every', 'interval_fixed', 'A series keeps its interval.');
  }
  const from = Math.max(+ctx.clock.now(), +instantAt(firstDay));
  if (repeat.until > lastRepeatDay(new Date(from))) {
    throw invalidField('repeat.until', 'over_a_year', 'A series runs at most a year ahead.');
  }
  return { times, firstDay, repeat };
}

/** Also counts dates that are off now: a skipped one can return, and so can one past the old end. */
function refuseIfOverbooked(
  ctx: Context,
  plan: PlannedDate[],
  before: EventRow[],
  capacity: number,
): void {
  const going = Math.max(
    ...before
      .filter(({ id, endsAt }) => endsAt > ctx.clock.now() && plan.some((date) => date.id === id))
      .map(({ goingCount }) => goingCount),
  );
  if (going > capacity) {
    throw invalidField('capacity', 'below_going', `${going} people are going already.`, going);
  }
}

/** Other dates that have begun keep their times, and so do all when the times did not change. */
function keepSettledTimes(
  plan: PlannedDate[],
  before: EventRow[],
  isSettled: (date: EventRow) => boolean,
): PlannedDate[] {
  return plan.map((date) => {
    const old = before.find(({ id }) => id === date.id);
    return old && isSettled(old) ? { ...date, startsAt: old.startsAt, endsAt: old.endsAt } : date;
  });
}

/** Possible also once the event is over or cancelled, since its page may name a home. */
async function takePageDown(tx: Context, { seriesId }: EventRow): Promise<void> {
  await tx.db
    .updateTable('eventSeries')
    .set({ isPublic: false })
    .where('id', '=', seriesId)
    .execute();
  await reviseDates(tx, [seriesId]);
}

export function editEvent(
  ctx: Context,
  organizer: Resident,
  id: string,
  change: EventChange,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const event = await openOwnEvent(tx, organizer, id);
    if (isDeepStrictEqual(change, { isPublic: false })) return takePageDown(tx, event);
    refuseIfClosed(tx, event);
    const { times, firstDay, repeat } = changedSchedule(tx, event, change);
    const { startsAt, endsAt } = times;
    parseOrRefuse(schedule, {
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      repeat,
    });
    const before = await findEvents(tx, sql`s.id = ${event.seriesId}`);

    const { title = event.title, place = event.place, description = event.description } = change;
    const movesPin = change.lat !== undefined && (change.lat !== null || event.hasPin);
    const series = await tx.db
      .updateTable('eventSeries')
      .set({
        ...(movesPin && placeEvent(tx, organizer, change)),
        ...(change.price !== undefined && priceColumns(change.price)),
        title,
        place,
        description,
        searchText: searchTextOf({ title, place, description }),
        category: change.category,
        scope: change.scope,
        capacity: change.capacity,
        isPublic: change.isPublic,
        repeatEvery: repeat?.every ?? null,
        repeatUntil: repeat?.until ?? null,
        repeatFrom: repeat && firstDay,
        editedAt: Object.keys(change).some((key) => key !== 'isPublic')
          ? tx.clock.now()
          : undefined,
      })
      .where('id', '=', event.seriesId)
      .returningAll()
      .executeTakeFirstOrThrow();

    const plan = keepSettledTimes(
      planDates(tx, series, times, firstDay, repeat),
      before,
      (date) => isSameTime(event, times) || (date.id !== id && date.startsAt <= tx.clock.now()),
    );
    if (series.capacity) refuseIfOverbooked(tx, plan, before, series.capacity);
    await applyPlan(tx, before, plan);
    await reviseDates(tx, [series.id]);
    if (change.imageId !== undefined) await setImage(tx, organizer.id, series.id, change.imageId);
  });
}
