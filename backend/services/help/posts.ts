import type { List, ModerationState, PageQuery } from '@buurtbaken/schemas/common';
import { isOverdue } from '@buurtbaken/schemas/help';
import type { HelpPost, HelpQuery, HelpStatus } from '@buurtbaken/schemas/help';
import { sql } from 'kysely';
import type { Expression, Selectable, SelectQueryBuilder, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../core/errors.ts';
import { newestFirst } from '../../core/paging.ts';
import type { HelpPostsTable } from '../../core/tables/help.ts';
import type { Tables } from '../../core/tables/index.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { PersonRow } from '../accounts/people.ts';
import { neighborhoodOf } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor, isOpenTo } from '../visibility.ts';

type PostRow = Selectable<HelpPostsTable> & { author: PersonRow | null };
type PostQuery = SelectQueryBuilder<Tables, 'helpPosts', PostRow>;

/** The neighbourhoods that see this one's posts, and whose posts it sees. */
export function areaAround({ region }: Context, neighborhoodId: string): string[] {
  return [neighborhoodId, ...region.adjacentIds(neighborhoodId)];
}

function isInArea(ctx: Context, { neighborhood }: Resident): Expression<SqlBool> {
  return sql`help_posts.neighborhood_id = any(${areaAround(ctx, neighborhood.id)}::text[])`;
}

function selectPosts(ctx: Context): PostQuery {
  return ctx.db
    .selectFrom('helpPosts')
    .selectAll()
    .select(selectPerson(ctx, 'helpPosts.authorId').as('author'))
    .where('visibility', '<>', 'deleted');
}

function statusOf(ctx: Context, { visibility, status, needBy }: PostRow): HelpStatus {
  if (visibility !== 'visible') return 'hidden';
  return status === 'open' && isOverdue(needBy, ctx.clock.now()) ? 'closed' : status;
}

function presentPost(ctx: Context, resident: Resident, row: PostRow): HelpPost {
  return {
    id: row.id,
    authorId: row.authorId,
    author: presentPerson(ctx, row.author),
    neighborhoodId: row.neighborhoodId,
    neighborhoodName: neighborhoodOf(ctx, row.neighborhoodId)?.name ?? null,
    type: row.type,
    category: row.category,
    title: row.title,
    description: row.description,
    needBy: row.needBy,
    status: statusOf(ctx, row),
    moderation: row.visibility as ModerationState,
    isMine: row.authorId === resident.id,
    createdAt: row.createdAt.toISOString(),
  };
}

export function listHelpPosts(
  ctx: Context,
  resident: Resident,
  { type, category, ...page }: HelpQuery,
): Promise<List<HelpPost>> {
  const listed = selectPosts(ctx)
    .where(isInArea(ctx, resident))
    .where(isListedFor(resident, 'helpPosts'))
    .where((eb) => eb.and({ type, category }));
  return newestFirst(listed, 'createdAt', page, (row) => presentPost(ctx, resident, row));
}

export function listOwnHelpPosts(
  ctx: Context,
  resident: Resident,
  page: PageQuery,
): Promise<List<HelpPost>> {
  const own = selectPosts(ctx).where('authorId', '=', resident.id);
  return newestFirst(own, 'createdAt', page, (row) => presentPost(ctx, resident, row));
}

/** The post, or a 404 if the resident may not see it. Inside a transaction it stays locked. */
export async function openHelpPost(
  ctx: Context,
  resident: Resident,
  id: string,
): Promise<HelpPost> {
  const row = await selectPosts(ctx)
    .where('id', '=', id)
    .where(isOpenTo(resident, 'helpPosts', isInArea(ctx, resident)))
    .$if(ctx.db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!row) throw notFound('help post');
  return presentPost(ctx, resident, row);
}

export async function openOwnHelpPost(
  tx: Context,
  resident: Resident,
  id: string,
): Promise<HelpPost> {
  const post = await openHelpPost(tx, resident, id);
  if (!post.isMine) throw new Refusal('forbidden', 'Only the owner of a post can do this.');
  return post;
}
