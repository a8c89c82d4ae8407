import type { AlertInbox, AlertsRead, UnreadAlerts } from '@buurtbaken/schemas/alerts';
import type { PageQuery } from '@buurtbaken/schemas/common';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import { readCursor, timeCursor, toPage } from '../../core/paging.ts';
import type { Resident } from '../accounts/viewer.ts';
import { reportIsInArea } from '../reports/area.ts';
import { isListedFor } from '../visibility.ts';
import { IS_REMOVAL, JOIN_SUBJECTS, presentAlert, SUBJECT_COLUMNS } from './subjects.ts';
import type { AlertRow } from './subjects.ts';

/** An alert is there for as long as the resident may see its report or event. */
function fromInbox(resident: Resident): RawBuilder<unknown> {
  return sql`from alerts ${JOIN_SUBJECTS}
    where alerts.user_id = ${resident.id} and (${isListedFor(resident, 'series')} or ${IS_REMOVAL}
      or (${isListedFor(resident, 'reports')} and ${reportIsInArea(resident.neighborhood)}))`;
}

export async function countUnread(ctx: Context, resident: Resident): Promise<UnreadAlerts> {
  const { rows } = await sql<{ count: number }>`
    select count(*) ${fromInbox(resident)} and alerts.read_at is null`.execute(ctx.db);
  return { unreadCount: rows[0]?.count ?? 0 };
}

export async function listAlerts(
  ctx: Context,
  resident: Resident,
  { cursor, limit }: PageQuery,
): Promise<AlertInbox> {
  const after = readCursor(timeCursor, cursor);
  const { rows } = await sql<AlertRow>`
    select alerts.*, ${SUBJECT_COLUMNS} ${fromInbox(resident)}
    ${after ? sql`and (alerts.created_at, alerts.id) < (${after[0]}, ${after[1]})` : sql``}
    order by alerts.created_at desc, alerts.id desc limit ${limit + 1}`.execute(ctx.db);
  const page = toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => presentAlert(ctx, row),
  );
  return { ...page, ...(await countUnread(ctx, resident)) };
}

export async function markRead(
  ctx: Context,
  resident: Resident,
  { ids }: AlertsRead,
): Promise<UnreadAlerts> {
  await ctx.db
    .updateTable('alerts')
    .set({ readAt: ctx.clock.now() })
    .where('userId', '=', resident.id)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where(sql<boolean>`id = any(${ids}::uuid[])`))
    .execute();
  return countUnread(ctx, resident);
}
