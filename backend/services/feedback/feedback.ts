import { randomUUID } from 'node:crypto';
import type { Feedback, NewFeedback } from '@buurtbaken/schemas/feedback';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse } from '../../core/errors.ts';
import { attachPhotos, selectPhotos, withholdPhotos } from '../photos/attachments.ts';
import type { PhotoRef } from '../photos/links.ts';

export interface ReceivedFeedback {
  id: string;
  text: string;
  createdAt: Date;
  email: string;
  displayName: string | null;
  screenshots: PhotoRef[];
}

async function attachScreenshot(
  tx: Context,
  id: string,
  ownerId: string,
  photoId: string,
): Promise<void> {
  const holder = { type: 'feedback', id } as const;
  await attachPhotos(tx, holder, { ownerId, photoIds: [photoId], field: 'screenshotId' });
  // This ends the upload's own link, so that only the operator can see the screenshot.
  await withholdPhotos(tx, holder, true);
}

export function sendFeedback(ctx: Context, userId: string, input: NewFeedback): Promise<Feedback> {
  const { id = randomUUID(), text, screenshotId } = input;
  return transaction(ctx, async (tx) => {
    const isNew = await tx.db
      .insertInto('feedback')
      .values({ id, userId, text, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew && screenshotId) await attachScreenshot(tx, id, userId, screenshotId);

    const stored = await tx.db
      .selectFrom('feedback')
      .select(['text', 'createdAt'])
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirst();
    if (!stored) throw idInUse();
    return { id, text: stored.text, createdAt: stored.createdAt.toISOString() };
  });
}

export function latestFeedback(ctx: Context, limit: number): Promise<ReceivedFeedback[]> {
  return ctx.db
    .selectFrom('feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .select(['feedback.id', 'text', 'feedback.createdAt', 'email', 'displayName'])
    .select(selectPhotos('feedback', 'feedback.id').as('screenshots'))
    .orderBy('feedback.createdAt', 'desc')
    .limit(limit)
    .execute();
}
