import type { ReportFormValues } from '@/lib/report-form';
import { createUserStore } from './create-user-store';

interface ReportDraft {
  values: ReportFormValues | null;
  /** The server may already hold this report, if its reply was lost. */
  wasSent: boolean;
}

const NO_DRAFT: ReportDraft = { values: null, wasSent: false };

/** The report being written. It survives a restart, and is never sent by itself. */
export const useReportDraft = createUserStore('report-draft', NO_DRAFT);

export function discardDraft(): void {
  useReportDraft.setState(NO_DRAFT);
}
