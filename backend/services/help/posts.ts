import { id as uuid, instant } from '@buurtbaken/schemas/common';
import type { List, ModerationState, PageQuery } from '@buurtbaken/schemas/common';
import { isOverdue } from '@buurtbaken/schemas/help';
import type { HelpPost, HelpQuery, HelpStatus } from '@buurtbaken/schemas/help';
import { sql } from 'kysely';
import type { Expression, Selectable, SelectQueryBuilder, SqlBool } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { readCursor, toPage } from '../../core/paging.ts';
import type { HelpPostsTable } from '../../core/tables/help.ts';
import type { Tables } from '../../core/tables/index.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import type { PersonRow } from '../accounts/people.ts';
import { neighborhoodOf } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor, isOpenTo } from '../visibility.ts';

type PostRow = Selectable<HelpPostsTable> & { author: PersonRow | null };
type PostQuery = SelectQueryBuilder<Tables, 'helpPosts', PostRow>;

function isInArea({ region }: Context, { neighborhood }: Resident): Expression<SqlBool> {
  const ids = [neighborhood.id, ...region.adjacentIds(neighborhood.id)];
  return sql`help_posts.neighborhood_id = any(${ids}::text[])`;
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

async function newestFirst(
  ctx: Context,
  resident: Resident,
  posts: PostQuery,
  { cursor, limit }: PageQuery,
): Promise<List<HelpPost>> {
  const last = readCursor(z.tuple([instant, uuid]), cursor);
  const rest = last
    ? posts.where(sql<boolean>`(created_at, id) < (${new Date(last[0])}, ${last[1]})`)
    : posts;
  const rows = await rest
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (row) => presentPost(ctx, resident, row),
  );
}

export function listHelpPosts(
  ctx: Context,
  resident: Resident,
  { type, ...page }: HelpQuery,
): Promise<List<HelpPost>> {
  const listed = selectPosts(ctx)
    .where(isInArea(ctx, resident))
    .where(isListedFor(resident, 'helpPosts'));
  return newestFirst(ctx, resident, type ? listed.where('type', '=', type) : listed, page);
}

export function listOwnHelpPosts(
  ctx: Context,
  resident: Resident,
  page: PageQuery,
): Promise<List<HelpPost>> {
  return newestFirst(ctx, resident, selectPosts(ctx).where('authorId', '=', resident.id), page);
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
