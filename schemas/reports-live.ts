import type { Alert } from './alerts.ts';
import type { ReportPin } from './reports.ts';

/** What the server sends over the socket, only to those who may see the post. */
export interface ReportServerEvents {
  /** Posted, edited, confirmed, updated, resolved or shown again. */
  'report:changed': (pin: ReportPin) => void;
  /** Deleted, hidden, or moved out of the resident's area. The inbox may have lost an alert. */
  'report:removed': (removal: { id: string }) => void;
  'alert:new': (alert: Alert) => void;
}
