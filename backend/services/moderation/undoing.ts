import type { List, PageQuery } from '@buurtbaken/schemas/common';
import type { PastDecision, UndoAction } from '@buurtbaken/schemas/moderation';
import { sql } from 'kysely';
import type { InferResult } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../core/errors.ts';
import { newestFirst } from '../../core/paging.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { Resident } from '../accounts/viewer.ts';
import { refuseOwnContent } from './decisions.ts';
import { applySuspensions, suspensionEnd } from './suspension.ts';
import { FLAGGABLE, readContent } from './targets.ts';
import type { Content } from './targets.ts';
import { readVersion } from './versions.ts';

const judgedCopy = sql<string>`(
  select evidence.id from evidence
  where (target_id, target_type, revision)
    = (decisions.target_id, decisions.target_type, decisions.revision))`;

/** The hides and suspensions, for as long as the copy that they judged is kept. */
function selectMeasures(ctx: Context) {
  return ctx.db
    .selectFrom('decisions')
    .selectAll()
    .select([
      judgedCopy.as('evidenceId'),
      sql<UndoAction[]>`array(
        select action from decisions later where later.undoes = decisions.id)`.as('undone'),
      selectPerson(ctx, 'decisions.moderatorId').as('moderator'),
      selectPerson(ctx, 'decisions.authorId').as('author'),
    ])
    .where('action', 'in', ['hide', 'suspend'])
    .where(judgedCopy, 'is not', null)
    .$narrowType<{ action: 'hide' | 'suspend' }>();
}

type Measure = InferResult<ReturnType<typeof selectMeasures>>[number];

function undoableParts(ctx: Context, measure: Measure, content: Content | undefined): UndoAction[] {
  const parts: UndoAction[] = [];
  if (content?.visibility === 'hidden') parts.push('restore');
  if (measure.action === 'suspend' && suspensionEnd(measure.createdAt) > ctx.clock.now())
    parts.push('lift');
  return parts.filter((part) => !measure.undone.includes(part));
}

async function describe(ctx: Context, measure: Measure): Promise<PastDecision> {
  const { id, targetType, targetId, action, moderatorId } = measure;
  const content = await readContent(ctx, measure);
  return {
    id,
    targetType,
    targetId,
    action,
    moderatorId,
    moderator: presentPerson(ctx, measure.moderator),
    author: presentPerson(ctx, measure.author),
    state: content?.visibility ?? 'deleted',
    version: await readVersion(ctx, measure.evidenceId, 'actioned'),
    undoable: undoableParts(ctx, measure, content),
    createdAt: measure.createdAt.toISOString(),
  };
}

/** Newest first. As in the queue, a moderator's own content is left to the others. */
export async function listPastDecisions(
  ctx: Context,
  moderator: Resident,
  page: PageQuery,
): Promise<List<PastDecision>> {
  const others = selectMeasures(ctx).where('authorId', 'is distinct from', moderator.id);
  const { items, nextCursor } = await newestFirst(others, 'createdAt', page, (measure) =>
    describe(ctx, measure),
  );
  return { items: await Promise.all(items), nextCursor };
}

/** Takes back one part of a decision, and records who did. Doing so again changes nothing. */
export function undoDecision(
  ctx: Context,
  moderator: Resident,
  id: string,
  action: UndoAction,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    // Two moderators take turns, and the second then reads what the first has undone.
    await tx.db.selectFrom('decisions').select('id').where('id', '=', id).forUpdate().execute();
    const measure = await selectMeasures(tx).where('id', '=', id).executeTakeFirst();
    if (!measure) throw notFound('decision');
    const { targetType, targetId, revision, authorId } = measure;
    refuseOwnContent(moderator, authorId);
    if (measure.undone.includes(action)) return;
    if (!undoableParts(tx, measure, await readContent(tx, measure)).includes(action))
      throw new Refusal('conflict', `This decision leaves nothing to ${action}.`);

    const record = { targetType, targetId, revision, authorId, action, undoes: id };
    await tx.db
      .insertInto('decisions')
      .values({ ...record, moderatorId: moderator.id, createdAt: tx.clock.now() })
      .execute();
    if (action === 'restore') await FLAGGABLE[targetType].setVisibility(tx, targetId, 'visible');
    else if (authorId !== null) await applySuspensions(tx, authorId);
  });
}
