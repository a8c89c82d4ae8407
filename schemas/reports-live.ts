export interface ReportServerEvents {}
