import type { ModerationState, PageQuery } from '@buurtbaken/schemas/common';
import type {
  Report,
  ReportSummaries,
  ReportSummary,
  TimelineEntry,
} from '@buurtbaken/schemas/reports';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../core/errors.ts';
import { newestFirst } from '../../core/paging.ts';
import type { Tables } from '../../core/tables/index.ts';
import { presentPerson, selectPerson } from '../accounts/people.ts';
import { neighborhoodOf } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { selectPhotos } from '../photos/attachments.ts';
import { presentPhoto } from '../photos/links.ts';
import type { PhotoRef } from '../photos/links.ts';
import { reportIsOpenTo } from './access.ts';
import type { ReportRow } from './access.ts';
import { pinOf } from './live.ts';

interface SummaryRow extends ReportRow {
  visibility: ModerationState;
  photos: PhotoRef[];
  seenCount: number;
  seenByMe: boolean;
}

const UPDATES = sql<TimelineEntry[]>`(
  select coalesce(json_agg(json_build_object(
    'type', 'update', 'text', text, 'createdAt', iso_instant(created_at)) order by position), '[]')
  from report_updates where report_id = reports.id)`;

function selectSummaries(
  ctx: Context,
  resident: Resident,
): SelectQueryBuilder<Tables, 'reports', SummaryRow> {
  const confirmations = sql`from report_confirmations where report_id = reports.id`;
  return ctx.db
    .selectFrom('reports')
    .selectAll()
    .select([
      selectPhotos('report', 'reports.id').as('photos'),
      sql<number>`(select count(*) ${confirmations})`.as('seenCount'),
      sql<boolean>`exists (select ${confirmations} and user_id = ${resident.id})`.as('seenByMe'),
    ])
    .where(reportIsOpenTo(resident))
    .$narrowType<{ visibility: ModerationState }>();
}

function presentSummary(ctx: Context, resident: Resident, row: SummaryRow): ReportSummary {
  const [cover] = row.photos;
  return {
    ...pinOf(row),
    kind: row.kind,
    title: row.title,
    description: row.description,
    neighborhoodName: neighborhoodOf(ctx, row.neighborhoodId)?.name ?? null,
    thumbnailUrl: cover ? presentPhoto(ctx, cover).thumbnailUrl : null,
    seenCount: row.seenCount,
    seenByMe: row.seenByMe,
    isMine: row.authorId === resident.id,
    moderation: row.visibility,
  };
}

function timelineOf(row: ReportRow, updates: TimelineEntry[]): TimelineEntry[] {
  const entry = (type: TimelineEntry['type'], at: Date | null, text: string | null = null) =>
    at ? [{ type, text, createdAt: at.toISOString() }] : [];
  return [
    ...entry('posted', row.createdAt),
    ...entry('edited', row.editedAt),
    ...updates,
    ...entry('resolved', row.resolvedAt, row.resolutionNote),
  ].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export async function readReport(ctx: Context, resident: Resident, id: string): Promise<Report> {
  const row = await selectSummaries(ctx, resident)
    .select([selectPerson(ctx, 'reports.authorId').as('author'), UPDATES.as('updates')])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('report');
  const photos = row.photos.map((photo) => presentPhoto(ctx, photo));
  return {
    ...presentSummary(ctx, resident, row),
    authorId: row.authorId,
    author: presentPerson(ctx, row.author),
    neighborhoodId: row.neighborhoodId,
    approximate: row.approximate,
    emergencyCalled: row.emergencyCalled,
    happenedAt: row.happenedAt?.toISOString() ?? null,
    photos,
    photoUrls: photos.map(({ url }) => url),
    timeline: timelineOf(row, row.updates),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** In the order asked for, without those that the resident may not see. */
export async function listSummaries(
  ctx: Context,
  resident: Resident,
  ids: readonly string[],
): Promise<ReportSummaries> {
  const rows = await selectSummaries(ctx, resident)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
  return { items: rows.map((row) => presentSummary(ctx, resident, row)), nextCursor: null };
}

/** Newest first, also those that have left the map. */
export function listOwnReports(
  ctx: Context,
  resident: Resident,
  page: PageQuery,
): Promise<ReportSummaries> {
  const own = selectSummaries(ctx, resident).where('authorId', '=', resident.id);
  return newestFirst(own, 'createdAt', page, (row) => presentSummary(ctx, resident, row));
}
