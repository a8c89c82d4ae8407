import { UPDATES_PER_REPORT } from '@buurtbaken/schemas/reports';
import type { NewReportUpdate, Report, ReportResolution } from '@buurtbaken/schemas/reports';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, invalidField, Refusal } from '../../core/errors.ts';
import { enqueue } from '../../core/jobs.ts';
import type { Resident } from '../accounts/viewer.ts';
import { openOwnReport, openReport, refuseUnlessActive } from './access.ts';
import type { ReportRow } from './access.ts';
import { saveReport } from './editing.ts';
import { alertWitnessesJob } from './jobs.ts';
import { publishReport } from './live.ts';
import { readReport } from './reading.ts';

/** "Seen too". Saying it again changes nothing. */
export function confirmReport(ctx: Context, resident: Resident, id: string): Promise<Report> {
  return transaction(ctx, async (tx) => {
    // The first witnesses answer while the report's alerts are still being stored.
    const report = await openReport(tx, resident, id, 'shared');
    if (report.authorId === resident.id) {
      throw new Refusal('own_report', 'You cannot confirm your own report.');
    }
    const added = await tx.db
      .insertInto('reportConfirmations')
      .values({ reportId: id, userId: resident.id, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (added) {
      refuseUnlessActive(report);
      await publishReport(tx, report);
    }
    return readReport(tx, resident, id);
  });
}

/** Resolving again changes nothing. */
export function resolveReport(
  ctx: Context,
  author: Resident,
  id: string,
  { note }: ReportResolution,
): Promise<Report> {
  return transaction(ctx, async (tx) => {
    const report = await openOwnReport(tx, author, id);
    if (!report.resolvedAt) {
      refuseUnlessActive(report);
      await saveReport(tx, report, { resolvedAt: tx.clock.now(), resolutionNote: note || null });
      await enqueue(tx, alertWitnessesJob, { type: 'report_resolved', reportId: id });
    }
    return readReport(tx, author, id);
  });
}

async function insertUpdate(
  tx: Context,
  report: ReportRow,
  update: NewReportUpdate,
  position: number,
): Promise<void> {
  refuseUnlessActive(report);
  if (position >= UPDATES_PER_REPORT) {
    const message = `A report holds at most ${UPDATES_PER_REPORT} updates.`;
    throw invalidField('text', 'too_many_updates', message, UPDATES_PER_REPORT);
  }
  const reportId = report.id;
  const added = await tx.db
    .insertInto('reportUpdates')
    .values({ ...update, reportId, position, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw idInUse();
  await saveReport(tx, report, {});
  await enqueue(tx, alertWitnessesJob, { type: 'report_update', reportId, updateId: added.id });
}

export function addReportUpdate(
  ctx: Context,
  author: Resident,
  id: string,
  update: NewReportUpdate,
): Promise<Report> {
  return transaction(ctx, async (tx) => {
    const report = await openOwnReport(tx, author, id);
    const earlier = await tx.db
      .selectFrom('reportUpdates')
      .select('id')
      .where('reportId', '=', id)
      .execute();
    const isRetry = earlier.some((known) => known.id === update.id);
    if (!isRetry) await insertUpdate(tx, report, update, earlier.length);
    return readReport(tx, author, id);
  });
}
