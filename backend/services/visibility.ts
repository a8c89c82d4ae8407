import { isExpression, sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../core/context.ts';
import type { Viewer } from './accounts/viewer.ts';

/**
 * Who can see a post. `table` names a table or alias with `author_id` and `visibility` columns.
 * Each feature says only what "in the viewer's area" means for its kind of post.
 */

/** What belongs in the viewer's lists and counts: not hidden, deleted or from someone blocked. */
export function isListedFor(
  { blockedIds }: { blockedIds: readonly string[] | Expression<string[]> },
  table: string,
): RawBuilder<SqlBool> {
  const isVisible = sql<SqlBool>`${sql.ref(`${table}.visibility`)} = 'visible'`;
  if (!isExpression(blockedIds) && blockedIds.length === 0) return isVisible;
  // The author is null once erased.
  return sql`(${isVisible} and
    (${sql.ref(`${table}.authorId`)} = any(${blockedIds}::uuid[])) is not true)`;
}

/** What the viewer may open: what is listed in their area, their own, and for moderators all. */
export function isOpenTo(
  viewer: Viewer,
  table: string,
  inArea: Expression<SqlBool>,
): RawBuilder<SqlBool> {
  const exists = sql<SqlBool>`${sql.ref(`${table}.visibility`)} <> 'deleted'`;
  if (viewer.role === 'moderator') return exists;
  return sql`(${exists} and (${sql.ref(`${table}.authorId`)} = ${viewer.id}
    or (${isListedFor(viewer, table)} and ${inArea})))`;
}

/** Those who must not hear live of this author's posts. */
export async function blockersOf(ctx: Context, authorId: string | null): Promise<string[]> {
  if (authorId === null) return [];
  const rows = await ctx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockedId', '=', authorId)
    .execute();
  return rows.map(({ blockerId }) => blockerId);
}
