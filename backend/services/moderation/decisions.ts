import { randomUUID } from 'node:crypto';
import type { ModerationState } from '@buurtbaken/schemas/common';
import type { Decision, ModerationAction, NewDecision } from '@buurtbaken/schemas/moderation';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, notFound, Refusal } from '../../core/errors.ts';
import type { Visibility } from '../../core/tables/platform.ts';
import type { Resident } from '../accounts/viewer.ts';
import { applySuspensions } from './suspension.ts';
import { FLAGGABLE, readContent } from './targets.ts';

/** Dismissing undoes what flags did, and nothing that a moderator did earlier. */
function visibilityAfter(action: ModerationAction, before: Visibility): ModerationState {
  return action === 'dismiss' && before !== 'hidden' ? 'visible' : 'hidden';
}

export function refuseOwnContent(moderator: Resident, authorId: string | null): void {
  if (authorId === moderator.id)
    throw new Refusal('forbidden', 'Another moderator has to judge what you wrote.');
}

async function findDecision(
  ctx: Context,
  moderator: Resident,
  id: string,
): Promise<Decision | undefined> {
  const row = await ctx.db
    .selectFrom('decisions')
    .select(['id', 'targetType', 'targetId', 'action', 'moderatorId', 'createdAt'])
    .where((eb) => eb.and({ id, moderatorId: moderator.id }))
    .where('undoes', 'is', null)
    .$narrowType<{ action: ModerationAction }>()
    .executeTakeFirst();
  return row && { ...row, createdAt: row.createdAt.toISOString() };
}

/** Settles all the open flags on an item, and records who did what. */
export function decide(
  ctx: Context,
  moderator: Resident,
  { id = randomUUID(), action, ...target }: NewDecision,
): Promise<Decision> {
  return transaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const content = await readContent(tx, target);
    const earlier = await findDecision(tx, moderator, id);
    if (earlier) return earlier;

    const settled = await tx.db
      .updateTable('flags')
      .set({ status: action === 'dismiss' ? 'dismissed' : 'actioned', decidedAt: now })
      .where((eb) => eb.and({ ...target, status: 'open' }))
      .returning('evidenceId')
      .execute();
    if (settled.length === 0) throw notFound('flagged item');

    // The moderator saw the flagged copies, so a later edit is not covered by a dismissal.
    const judged = await tx.db
      .selectFrom('evidence')
      .select(['authorId', 'revision'])
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(settled.map((flag) => flag.evidenceId)))))
      .orderBy('createdAt', 'desc')
      .executeTakeFirstOrThrow();
    refuseOwnContent(moderator, judged.authorId);

    const decision = { id, ...target, action, moderatorId: moderator.id };
    const isRecorded = await tx.db
      .insertInto('decisions')
      .values({ ...decision, ...judged, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isRecorded) throw idInUse();

    if (content) {
      const visibility = visibilityAfter(action, content.visibility);
      if (visibility !== content.visibility)
        await FLAGGABLE[target.targetType].setVisibility(tx, target.targetId, visibility);
    }
    if (action === 'suspend') {
      if (judged.authorId === null) throw notFound('author');
      await applySuspensions(tx, judged.authorId);
    }
    return { ...decision, createdAt: now.toISOString() };
  });
}
