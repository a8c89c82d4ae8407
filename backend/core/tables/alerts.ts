import type { AlertType, NotificationSettings } from '@buurtbaken/schemas/alerts';
import type { JSONColumnType } from 'kysely';

/** Holds no text: an alert shows its report or event as it is now. */
export interface AlertsTable {
  /** The same for all recipients of one notice. */
  id: string;
  userId: string;
  type: AlertType;
  reportId: string | null;
  eventId: string | null;
  updateId: string | null;
  silent: boolean;
  readAt: Date | null;
  createdAt: Date;
}

export interface AlertTables {
  alerts: AlertsTable;
  /** Without a row, the defaults apply. */
  notificationSettings: { userId: string; settings: JSONColumnType<NotificationSettings> };
}
