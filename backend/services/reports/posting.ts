import { REPORTS_PER_HOUR } from '@buurtbaken/schemas/limits';
import { isApproximateByDefault } from '@buurtbaken/schemas/report-categories';
import type { NewReport, Report } from '@buurtbaken/schemas/reports';
import { addMs, HOUR_MS } from '@buurtbaken/schemas/time';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { idInUse, Refusal } from '../../core/errors.ts';
import { enqueue } from '../../core/jobs.ts';
import { lockUser } from '../accounts/viewer.ts';
import type { Resident } from '../accounts/viewer.ts';
import { approximateSpot, pastInstant, setReportPhotos, spotInArea } from './fields.ts';
import { alertNeighborsJob } from './jobs.ts';
import { publishReport } from './live.ts';
import { readReport } from './reading.ts';

/** Deleted reports count too, or deleting would buy more alerts. */
async function refuseOverLimit(tx: Context, author: Resident): Promise<void> {
  const oldestCounted = await tx.db
    .selectFrom('reports')
    .select('createdAt')
    .where('authorId', '=', author.id)
    .where('createdAt', '>', addMs(tx.clock.now(), -HOUR_MS))
    .orderBy('createdAt', 'desc')
    .offset(REPORTS_PER_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCounted) return;
  const retryAt = addMs(oldestCounted.createdAt, HOUR_MS);
  throw new Refusal(
    'report_limit',
    `You can post ${REPORTS_PER_HOUR} reports an hour. Try again after ${retryAt.toISOString()}.`,
    { retryAt },
  );
}

async function wasPostedBefore(tx: Context, author: Resident, id: string): Promise<boolean> {
  const earlier = await tx.db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ id, authorId: author.id }))
    .executeTakeFirst();
  return earlier !== undefined;
}

async function insertReport(tx: Context, author: Resident, draft: NewReport): Promise<string> {
  const { photoIds = [], approximate = isApproximateByDefault(draft.category), ...fields } = draft;
  const spot = spotInArea(tx, author, draft);
  const happenedAt = pastInstant(tx, draft.happenedAt);
  await refuseOverLimit(tx, author);

  const now = tx.clock.now();
  const report = await tx.db
    .insertInto('reports')
    .values({
      ...fields,
      ...(approximate ? approximateSpot(tx, spot) : spot),
      approximate,
      happenedAt,
      authorId: author.id,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!report) throw idInUse();

  if (photoIds.length > 0) await setReportPhotos(tx, author, report.id, photoIds);
  await enqueue(tx, alertNeighborsJob, { reportId: report.id });
  await publishReport(tx, report);
  return report.id;
}

export function postReport(ctx: Context, author: Resident, draft: NewReport): Promise<Report> {
  return transaction(ctx, async (tx) => {
    await lockUser(tx, author.id);
    const { id } = draft;
    const isRetry = id !== undefined && (await wasPostedBefore(tx, author, id));
    return readReport(tx, author, isRetry ? id : await insertReport(tx, author, draft));
  });
}
