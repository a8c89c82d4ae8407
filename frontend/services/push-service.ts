import type { ReportCategory } from '@buurtbaken/schemas/report-categories';

export interface PushMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The screen that it opens, such as `reports/123`. */
  path: string;
  /** Of a new report. It gives the banner its colour and icon. */
  category?: ReportCategory | null;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

/** Notifications. There is no push vendor: the app raises them itself, with `notify`. */
export interface PushService {
  /** Asks for permission, if that has not happened yet. */
  register(): Promise<PushPermission>;
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Also hears of the notification that started the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  permission(): Promise<PushPermission>;
  notify(message: PushMessage): Promise<void>;
  /** Takes back the message with this id, or all of them. */
  dismiss(id?: string): Promise<void>;
}
