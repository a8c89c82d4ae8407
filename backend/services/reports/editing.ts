import { isDeepStrictEqual } from 'node:util';
import { isEmergencyCategory, kindsOf } from '@buurtbaken/schemas/report-categories';
import { reportChange } from '@buurtbaken/schemas/reports';
import type { Report, ReportChange } from '@buurtbaken/schemas/reports';
import type { Updateable } from 'kysely';
import { transaction } from '../../core/context.ts';
import type { Context } from '../../core/context.ts';
import { parseOrRefuse } from '../../core/errors.ts';
import type { ReportsTable } from '../../core/tables/reports.ts';
import type { Resident } from '../accounts/viewer.ts';
import { removePhotosOf } from '../photos/attachments.ts';
import { openOwnReport, refuseIfHidden } from './access.ts';
import type { ReportRow } from './access.ts';
import { approximateSpot, pastInstant, setReportPhotos, spotInArea } from './fields.ts';
import { publishReport } from './live.ts';
import { readReport } from './reading.ts';

type Columns = Updateable<ReportsTable>;

/** What is left of a deleted report: enough to count it within its hour and to know its id. */
const EMPTIED: Columns = {
  visibility: 'deleted',
  category: 'other',
  kind: null,
  title: '',
  description: '',
  lat: 0,
  lng: 0,
  neighborhoodId: null,
  emergencyCalled: false,
  happenedAt: null,
  resolutionNote: null,
};

/** Writes to a locked report and tells open maps. */
export async function saveReport(tx: Context, before: ReportRow, columns: Columns): Promise<void> {
  const after = await tx.db
    .updateTable('reports')
    .set({ ...columns, updatedAt: tx.clock.now() })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishReport(tx, after, before);
}

/** A new category drops the kind and the call to 112 that no longer fit it. */
function editedCategory(before: ReportRow, change: ReportChange): Columns {
  const {
    category = before.category,
    kind = kindsOf(category).find((fitting) => fitting === before.kind) ?? null,
    emergencyCalled = before.emergencyCalled && isEmergencyCategory(category),
  } = change;
  const columns = { category, kind, emergencyCalled };
  parseOrRefuse(reportChange, columns);
  return columns;
}

function editedSpot(
  ctx: Context,
  author: Resident,
  before: ReportRow,
  { lat = before.lat, lng = before.lng, approximate = before.approximate }: ReportChange,
): Columns {
  // An author who has moved house can still edit, as long as the pin stays where it is.
  const spot =
    lat === before.lat && lng === before.lng
      ? { lat, lng, neighborhoodId: before.neighborhoodId }
      : spotInArea(ctx, author, { lat, lng });
  return { ...(approximate ? approximateSpot(ctx, spot) : spot), approximate };
}

export function editReport(
  ctx: Context,
  author: Resident,
  id: string,
  change: ReportChange,
): Promise<Report> {
  return transaction(ctx, async (tx) => {
    const before = await openOwnReport(tx, author, id);
    refuseIfHidden(before);
    const shown = await readReport(tx, author, id);
    const shownPhotoIds = shown.photos.map((photo) => photo.id);
    const {
      title = before.title,
      description = before.description,
      happenedAt = shown.happenedAt,
      photoIds = shownPhotoIds,
    } = change;
    const columns = {
      title,
      description,
      happenedAt: pastInstant(tx, happenedAt),
      ...editedCategory(before, change),
      ...editedSpot(tx, author, before, change),
    };

    const hasNewPhotos = !isDeepStrictEqual(photoIds, shownPhotoIds);
    if (!hasNewPhotos && isDeepStrictEqual({ ...before, ...columns }, { ...before })) return shown;
    if (hasNewPhotos) await setReportPhotos(tx, author, id, photoIds);
    await saveReport(tx, before, { ...columns, editedAt: tx.clock.now() });
    return readReport(tx, author, id);
  });
}

export function deleteReport(ctx: Context, author: Resident, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await saveReport(tx, await openOwnReport(tx, author, id), EMPTIED);
    await removePhotosOf(tx, { type: 'report', id });
    for (const table of ['alerts', 'reportConfirmations', 'reportUpdates'] as const) {
      await tx.db.deleteFrom(table).where('reportId', '=', id).execute();
    }
  });
}
