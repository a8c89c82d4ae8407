import { expect } from 'vitest';

export const flag = (resident, targetType, { id }, fields = {}) =>
  resident.post('/flags', { targetType, targetId: id, reason: 'Spam', ...fields });

/** Each flag comes from a new resident, and all come at once. */
export async function flagTimes(app, count, targetType, target) {
  const flaggers = await Promise.all(Array.from({ length: count }, () => app.resident()));
  const replies = await Promise.all(flaggers.map((flagger) => flag(flagger, targetType, target)));
  expect(replies.map(({ status }) => status)).toEqual(flaggers.map(() => 201));
  return flaggers;
}

export async function queueOf(moderator) {
  return (await moderator.get('/moderation/queue')).body.items;
}

/** Decides on the item that has waited longest. */
export async function decide(moderator, action, fields = {}) {
  const [{ targetType, targetId }] = await queueOf(moderator);
  return moderator.post('/moderation/decisions', { targetType, targetId, action, ...fields });
}
