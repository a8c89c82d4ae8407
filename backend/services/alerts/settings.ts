import { DEFAULT_NOTIFICATION_SETTINGS } from '@buurtbaken/schemas/alerts';
import type { NotificationSettings, NotificationSettingsChange } from '@buurtbaken/schemas/alerts';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';

/** Holds only the users who have changed their settings. */
export async function settingsOf(
  ctx: Context,
  userIds: readonly string[],
): Promise<Map<string, NotificationSettings>> {
  const rows = await ctx.db
    .selectFrom('notificationSettings')
    .selectAll()
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  return new Map(rows.map(({ userId, settings }) => [userId, settings]));
}

export async function readSettings(ctx: Context, userId: string): Promise<NotificationSettings> {
  return (await settingsOf(ctx, [userId])).get(userId) ?? DEFAULT_NOTIFICATION_SETTINGS;
}

export async function changeSettings(
  ctx: Context,
  userId: string,
  change: NotificationSettingsChange,
): Promise<NotificationSettings> {
  const { settings } = await ctx.db
    .insertInto('notificationSettings')
    .values({ userId, settings: JSON.stringify({ ...DEFAULT_NOTIFICATION_SETTINGS, ...change }) })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        settings: sql`notification_settings.settings || ${JSON.stringify(change)}::jsonb`,
      }),
    )
    .returning('settings')
    .executeTakeFirstOrThrow();
  return settings;
}
