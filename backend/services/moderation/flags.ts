import { randomUUID } from 'node:crypto';
import { FLAGS_TO_HIDE } from '@buurtbaken/schemas/limits';
import { FLAGS_PER_HOUR } from '@buurtbaken/schemas/moderation';
import type { Flag, NewFlag, Target } from '@buurtbaken/schemas/moderation';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, notFound, Refusal } from '../../core/errors.ts';
import { spend } from '../../core/rate-limit.ts';
import type { RateLimit } from '../../core/rate-limit.ts';
import type { Resident } from '../accounts/viewer.ts';
import { copyPhotos, keepEvidence } from './evidence.ts';
import { FLAGGABLE, readContent } from './targets.ts';
import type { Content } from './targets.ts';

const NEW_FLAGS: RateLimit = { name: 'flag', max: FLAGS_PER_HOUR, windowMs: HOUR_MS };

/** The resident's flag with this id, or on this target. */
async function findFlag(
  ctx: Context,
  resident: Resident,
  id: string,
  target: Target,
): Promise<Flag | undefined> {
  const row = await ctx.db
    .selectFrom('flags')
    .select(['id', 'targetType', 'targetId', 'reporterId', 'reason', 'status', 'createdAt'])
    .where('reporterId', '=', resident.id)
    .where((eb) => eb('id', '=', id).or(eb.and(target)))
    .executeTakeFirst();
  return row && { ...row, createdAt: row.createdAt.toISOString() };
}

async function hideIfDue(tx: Context, target: Target, content: Content): Promise<void> {
  if (content.visibility !== 'visible') return;
  const { openFlags } = await tx.db
    .selectFrom('flags')
    .select((eb) => eb.fn.countAll<number>().as('openFlags'))
    .where((eb) => eb.and({ ...target, status: 'open' }))
    .executeTakeFirstOrThrow();
  if (openFlags < FLAGS_TO_HIDE) return;

  const approval = await tx.db
    .selectFrom('decisions')
    .select('id')
    .where((eb) => eb.and({ ...target, revision: content.revision }))
    .where('action', 'in', ['dismiss', 'restore'])
    .executeTakeFirst();
  if (!approval)
    await FLAGGABLE[target.targetType].setVisibility(tx, target.targetId, 'under_review');
}

/** Flagging the same thing again gives the first flag, even if that one has hidden it. */
export async function raiseFlag(
  ctx: Context,
  resident: Resident,
  { id = randomUUID(), targetType, targetId, reason }: NewFlag,
): Promise<Flag> {
  const earlier = await findFlag(ctx, resident, id, { targetType, targetId });
  if (earlier) return earlier;

  const target = {
    targetType,
    targetId: await FLAGGABLE[targetType].open(ctx, resident, targetId),
  };
  const flagged = await readContent(ctx, target);
  if (!flagged) throw notFound(targetType);
  if (flagged.authorId === resident.id)
    throw new Refusal('forbidden', 'You cannot flag what you wrote yourself.');
  await spend(ctx, NEW_FLAGS, resident.id);
  const photoIds = await copyPhotos(ctx, target, flagged);

  return transaction(ctx, async (tx) => {
    const current = await readContent(tx, target);
    const evidenceId = await keepEvidence(tx, target, flagged, photoIds);
    const isNew = await tx.db
      .insertInto('flags')
      .values({
        id,
        ...target,
        evidenceId,
        reason,
        reporterId: resident.id,
        createdAt: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const flag = await findFlag(tx, resident, id, target);
    if (!flag) throw idInUse();
    if (isNew && current) await hideIfDue(tx, target, current);
    return flag;
  });
}
