import {
  report,
  type NewReport,
  type NewReportUpdate,
  type Report,
  type ReportChange,
  type ReportResolution,
  type ReportSummary,
} from '@buurtbaken/schemas/reports';
import { discardDraft, useReportDraft } from '@/store/report-draft';
import { api, noContent } from './api';
import { applyNewReport, applyReport, forgetReport, patchReport } from './report-cache';

export async function postReport(draft: NewReport): Promise<Report> {
  const posted = await api.post('/reports', report, draft);
  applyNewReport(posted);
  return posted;
}

export async function editReport(id: string, change: ReportChange): Promise<void> {
  applyReport(await api.patch(`/reports/${id}`, report, change));
}

export async function postUpdate(id: string, update: NewReportUpdate): Promise<void> {
  applyReport(await api.post(`/reports/${id}/updates`, report, update));
}

export async function resolveReport(id: string, resolution: ReportResolution): Promise<void> {
  applyReport(await api.post(`/reports/${id}/resolve`, report, resolution));
}

export async function deleteReport(id: string): Promise<void> {
  await api.delete(`/reports/${id}`, noContent);
  forgetReport(id);
  // After a lost reply its draft is still there, and the server would refuse that id for good.
  if (useReportDraft.getState().values?.id === id) discardDraft();
}

/** Shows "Seen too" at once, and takes it back when the server refuses. */
export async function confirmReport({ id, seenCount, seenByMe }: ReportSummary): Promise<void> {
  if (!seenByMe) patchReport(id, { seenByMe: true, seenCount: seenCount + 1 });
  try {
    applyReport(await api.post(`/reports/${id}/confirmations`, report));
  } catch (error) {
    patchReport(id, { seenByMe, seenCount });
    throw error;
  }
}
