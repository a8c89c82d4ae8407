import type { List, PageQuery } from '@buurtbaken/schemas/common';
import type { QueueItem, Target } from '@buurtbaken/schemas/moderation';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { readCursor, timeCursor, toPage } from '../../core/paging.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { Resident } from '../accounts/viewer.ts';
import { readContent } from './targets.ts';
import { readVersion } from './versions.ts';

async function describe(ctx: Context, target: Target, firstFlaggedAt: Date): Promise<QueueItem> {
  const stillFlagged = ctx.db
    .selectFrom('flags')
    .select('evidenceId')
    .where((eb) => eb.and({ ...target, status: 'open' }));
  const copies = await ctx.db
    .selectFrom('evidence')
    .select(['id', 'revision', selectPerson(ctx, 'evidence.authorId').as('author')])
    .where('id', 'in', stillFlagged)
    .orderBy('createdAt')
    .execute();
  const current = await readContent(ctx, target);
  return {
    ...target,
    author: presentPerson(ctx, copies[0]?.author ?? null),
    state: current?.visibility ?? 'deleted',
    editedSince:
      current !== undefined && copies.every(({ revision }) => revision !== current.revision),
    versions: await Promise.all(copies.map(({ id }) => readVersion(ctx, id, 'open'))),
    firstFlaggedAt: firstFlaggedAt.toISOString(),
  };
}

/** What has waited longest comes first. A moderator's own content is left to the others. */
export async function listQueue(
  ctx: Context,
  moderator: Resident,
  { cursor, limit }: PageQuery,
): Promise<List<QueueItem>> {
  const last = readCursor(timeCursor, cursor);
  const firstFlaggedAt = sql<Date>`min(flags.created_at)`;
  const waiting = ctx.db
    .selectFrom('flags')
    .innerJoin('evidence', 'evidence.id', 'flags.evidenceId')
    .select(['flags.targetType', 'flags.targetId', firstFlaggedAt.as('since')])
    .where('status', '=', sql.lit('open'))
    .where('evidence.authorId', 'is distinct from', moderator.id)
    .groupBy(['flags.targetType', 'flags.targetId']);
  const rest = last
    ? waiting.having(sql<boolean>`(${firstFlaggedAt}, flags.target_id) > (${sql.join(last)})`)
    : waiting;
  const rows = await rest
    .orderBy('since')
    .orderBy('flags.targetId')
    .limit(limit + 1)
    .execute();

  const { items, nextCursor } = toPage(
    rows,
    limit,
    ({ since, targetId }) => [since, targetId],
    ({ since, ...target }) => describe(ctx, target, since),
  );
  return { items: await Promise.all(items), nextCursor };
}
