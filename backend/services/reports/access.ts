import type { RawBuilder, Selectable, SqlBool } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../core/errors.ts';
import type { ReportsTable } from '../../core/tables/reports.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isOpenTo } from '../visibility.ts';
import { reportIsInArea } from './area.ts';

export type ReportRow = Selectable<ReportsTable>;

/** Whether the resident may open a row of `reports`. */
export function reportIsOpenTo(resident: Resident): RawBuilder<SqlBool> {
  return isOpenTo(resident, 'reports', reportIsInArea(resident.neighborhood));
}

/**
 * The report, or a 404 if the resident may not see it. Inside a transaction it stays locked, so
 * that it cannot be hidden, resolved or deleted before the commit. A caller that leaves the row as
 * it is can share the lock.
 */
export async function openReport(
  ctx: Context,
  resident: Resident,
  id: string,
  lock: 'own' | 'shared' = 'own',
): Promise<ReportRow> {
  const report = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .where(reportIsOpenTo(resident))
    .$if(ctx.db.isTransaction, (query) =>
      lock === 'own' ? query.forNoKeyUpdate() : query.forShare(),
    )
    .executeTakeFirst();
  if (!report) throw notFound('report');
  return report;
}

export async function openOwnReport(
  tx: Context,
  resident: Resident,
  id: string,
): Promise<ReportRow> {
  const report = await openReport(tx, resident, id);
  if (report.authorId !== resident.id) {
    throw new Refusal('forbidden', 'Only the author of a report can do this.');
  }
  return report;
}

export function refuseIfHidden({ visibility }: ReportRow): void {
  if (visibility !== 'visible') {
    throw new Refusal('report_closed', 'This report is hidden, so it cannot be changed.');
  }
}

export function refuseUnlessActive(report: ReportRow): void {
  refuseIfHidden(report);
  if (report.resolvedAt) throw new Refusal('report_closed', 'This report has been resolved.');
}
