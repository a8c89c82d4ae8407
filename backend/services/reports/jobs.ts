import { boundsAround } from '@buurtbaken/schemas/geo';
import { ALERT_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import type { AnyJob, Job } from '../../core/jobs.ts';
import { deliverAlerts } from '../alerts/delivery.ts';
import type { ReportNotice } from '../alerts/delivery.ts';
import { isWithinMeters } from '../distance.ts';
import { neighborhoodsSeeing } from './area.ts';
import type { Spot } from './area.ts';

/** Alerts the users for whom `isConcerned` holds, if they may see the report and did not write it. */
function alertResidents(
  ctx: Context,
  notice: ReportNotice,
  isConcerned: (spot: Spot) => Expression<SqlBool>,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    // Without the lock, an alert could follow the news that its report was deleted or hidden.
    const report = await tx.db
      .selectFrom('reports')
      .select(['lat', 'lng', 'neighborhoodId', 'authorId'])
      .where((eb) => eb.and({ id: notice.reportId, visibility: 'visible' }))
      .forShare()
      .executeTakeFirst();
    if (!report) return;
    const residents = await tx.db
      .selectFrom('users')
      .select('id')
      .where(isConcerned(report))
      .where(sql<boolean>`neighborhood_id = any(${neighborhoodsSeeing(tx, report)}::text[])`)
      .where('displayName', 'is not', null)
      .where('id', 'is distinct from', report.authorId)
      .execute();
    const userIds = residents.map(({ id }) => id);
    await deliverAlerts(tx, notice, userIds);
  });
}

function livesInRange(spot: Spot, now: Date): Expression<SqlBool> {
  const { free, subscriber } = ALERT_RADIUS_METERS;
  const [west, south, east, north] = boundsAround(spot, subscriber);
  const within = (meters: number): Expression<SqlBool> =>
    isWithinMeters({ lat: sql`home_lat`, lng: sql`home_lng` }, spot, meters);
  return sql`home_lat between ${south} and ${north} and home_lng between ${west} and ${east}
    and (${within(free)} or (subscription_expires_at > ${now} and ${within(subscriber)}))`;
}

export const alertNeighborsJob: Job<{ reportId: string }> = {
  name: 'alert-neighbors',
  run: (ctx, { reportId }) =>
    alertResidents(ctx, { type: 'report_new', reportId }, (spot) =>
      livesInRange(spot, ctx.clock.now()),
    ),
};

/** Tells those who tapped "Seen too" of an update or the resolution. */
export const alertWitnessesJob: Job<ReportNotice> = {
  name: 'alert-witnesses',
  run: (ctx, notice) =>
    alertResidents(
      ctx,
      notice,
      () =>
        sql`id in (select user_id from report_confirmations where report_id = ${notice.reportId})`,
    ),
};

export const reportJobs: readonly AnyJob[] = [alertNeighborsJob, alertWitnessesJob];
