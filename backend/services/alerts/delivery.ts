import { DEFAULT_NOTIFICATION_SETTINGS, deliveryRule } from '@buurtbaken/schemas/alerts';
import type { AlertType, Delivery } from '@buurtbaken/schemas/alerts';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { idFromName } from '../../core/ids.ts';
import { publish, room } from '../../core/realtime.ts';
import { blockersOf } from '../visibility.ts';
import { settingsOf } from './settings.ts';
import { IS_REMOVAL, JOIN_SUBJECTS, presentAlert, SUBJECT_COLUMNS } from './subjects.ts';
import type { AlertRow, Subject } from './subjects.ts';

export interface ReportNotice {
  type: Extract<AlertType, `report_${string}`>;
  reportId: string;
  updateId?: string;
}

export interface EventNotice {
  type: Extract<AlertType, `event_${string}`>;
  eventId: string;
  /** Tells apart notices of one type about one event, such as two changes. */
  key?: string | number;
}

type Notice = { type: AlertType } & Partial<Omit<ReportNotice, 'type'> & Omit<EventNotice, 'type'>>;

type Draft = Omit<AlertRow, 'silent'> & { authorId: string | null; isShown: boolean };

/** Undefined once the post is hidden or deleted. One under review may return, with its alerts. */
async function draftAlert(ctx: Context, notice: Notice): Promise<Draft | undefined> {
  const { type, reportId = null, eventId = null, updateId = null, key = null } = notice;
  const { rows } = await sql<Subject & Pick<Draft, 'authorId' | 'isShown'>>`
    select ${SUBJECT_COLUMNS}, coalesce(reports.author_id, series.author_id) as author_id,
      coalesce(reports.visibility, series.visibility) = 'visible' or ${IS_REMOVAL} as is_shown
    from (values (${type}::text, ${reportId}::uuid, ${eventId}::uuid, ${updateId}::uuid))
      as alerts (type, report_id, event_id, update_id) ${JOIN_SUBJECTS}
    where coalesce(reports.visibility, series.visibility) in ('visible', 'under_review')
      or ${IS_REMOVAL}`.execute(ctx.db);
  const id = idFromName([type, reportId, eventId, updateId, key].join());
  const own = { id, type, reportId, eventId, updateId, readAt: null, createdAt: ctx.clock.now() };
  return rows[0] && { ...rows[0], ...own };
}

/** Alerts those who do not have this alert yet. */
async function send(
  ctx: Context,
  alert: Draft & AlertRow,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { id, type, reportId, eventId, updateId, silent, createdAt } = alert;
  // The lock passes over an account that is being erased. The order keeps two runs from deadlock.
  const { rows } = await sql<{ userId: string }>`
    insert into alerts (id, user_id, type, report_id, event_id, update_id, silent, created_at)
    select ${id}, id, ${type}, ${reportId}, ${eventId}, ${updateId}, ${silent}, ${createdAt}
    from users where id = any(${userIds}::uuid[]) order by id for key share
    on conflict do nothing returning user_id`.execute(ctx.db);
  const to = rows.map(({ userId }) => room.user(userId));
  if (alert.isShown) publish(ctx, { to }, 'alert:new', presentAlert(ctx, alert));
}

/**
 * Puts a notice in these users' inboxes and sends it live. Calling it again, as after a crash,
 * reaches only those who were missed. It respects their settings and whom they have blocked.
 */
export async function deliverAlerts(
  ctx: Context,
  notice: ReportNotice | EventNotice,
  userIds: readonly string[],
): Promise<void> {
  const draft = userIds.length > 0 && (await draftAlert(ctx, notice));
  if (!draft) return;
  const blockers = new Set(await blockersOf(ctx, draft.authorId));
  const settings = await settingsOf(ctx, userIds);
  const deliveryFor = deliveryRule(draft, draft.createdAt);

  const groups: Record<Delivery, string[]> = { notify: [], silent: [], none: [] };
  for (const userId of userIds) {
    if (blockers.has(userId)) continue;
    groups[deliveryFor(settings.get(userId) ?? DEFAULT_NOTIFICATION_SETTINGS)].push(userId);
  }
  await send(ctx, { ...draft, silent: false }, groups.notify);
  await send(ctx, { ...draft, silent: true }, groups.silent);
}
