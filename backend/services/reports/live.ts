import type { ReportPin } from '@buurtbaken/schemas/reports';
import type { Context } from '../../core/context.ts';
import { publish, room } from '../../core/realtime.ts';
import { blockersOf } from '../visibility.ts';
import type { ReportRow } from './access.ts';
import { neighborhoodsSeeing } from './area.ts';
import type { Spot } from './area.ts';

export function pinOf({ pin }: Pick<ReportRow, 'pin'>): ReportPin {
  return JSON.parse(pin) as ReportPin;
}

/** Brings open maps up to date with `report`. Pass `earlier` if its spot has just changed. */
export async function publishReport(
  ctx: Context,
  report: ReportRow,
  earlier: Spot = report,
): Promise<void> {
  const roomsAt = (spot: Spot): string[] => neighborhoodsSeeing(ctx, spot).map(room.neighborhood);
  const except = (await blockersOf(ctx, report.authorId)).map(room.user);
  const seeing = report.visibility === 'visible' ? roomsAt(report) : [];
  const losing = roomsAt(earlier).filter((name) => !seeing.includes(name));
  publish(ctx, { to: seeing, except }, 'report:changed', pinOf(report));
  publish(ctx, { to: losing, except }, 'report:removed', { id: report.id });
}

/** Call it after changing a report's visibility, in the same transaction. */
export async function announceReport(ctx: Context, id: string): Promise<void> {
  const report = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (report) await publishReport(ctx, report);
}
