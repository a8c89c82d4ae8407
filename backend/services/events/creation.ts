import { randomUUID } from 'node:crypto';
import type { NewEvent } from '@buurtbaken/schemas/events';
import { dayOf } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse } from '../../core/errors.ts';
import { lockUser } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { findEvents } from './access.ts';
import { placeEvent, priceColumns, refuseIfPast, setImage } from './content.ts';
import type { Placement } from './content.ts';
import { applyPlan, planDates } from './dates.ts';
import { refuseIfOverLimit } from './quota.ts';
import { searchTextOf } from './search.ts';

/** Stores a series and its dates. The rules for who may do so, and when, are the caller's. */
export async function insertEvent(
  tx: Context,
  input: NewEvent & { id: string },
  owner: Placement & { authorId: string },
): Promise<void> {
  const { id, title, place, scope, description = '', category = 'other', repeat = null } = input;
  const times = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
  const firstDay = dayOf(times.startsAt);
  const series = await tx.db
    .insertInto('eventSeries')
    .values({
      ...owner,
      ...priceColumns(input.price ?? null),
      id,
      title,
      description,
      place,
      searchText: searchTextOf({ title, place, description }),
      category,
      scope,
      capacity: input.capacity,
      isPublic: input.isPublic,
      repeatEvery: repeat?.every,
      repeatUntil: repeat?.until,
      repeatFrom: repeat && firstDay,
      createdAt: tx.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!series) throw idInUse();
  await applyPlan(tx, [], planDates(tx, series, times, firstDay, repeat));
}

/** Returns the id of the first date. */
export function createEvent(ctx: Context, organizer: Resident, input: NewEvent): Promise<string> {
  const id = input.id ?? randomUUID();
  return transaction(ctx, async (tx) => {
    await lockUser(tx, organizer.id);
    const [earlier] = input.id ? await findEvents(tx, sql`e.id = ${id}`) : [];
    if (earlier?.authorId === organizer.id) return id;
    if (earlier) throw idInUse();

    refuseIfPast(tx, 'startsAt', new Date(input.startsAt));
    const placement = placeEvent(tx, organizer, input);
    await refuseIfOverLimit(tx, organizer, id);
    await insertEvent(tx, { ...input, id }, { ...placement, authorId: organizer.id });
    if (input.imageId) await setImage(tx, organizer.id, id, input.imageId);
    return id;
  });
}
