import * as z from 'zod';
import { id, list, PAGE_SIZE } from './common.ts';
import { problem } from './errors.ts';
import { point } from './geo.ts';
import { REPORT_CATEGORIES, reportCategory, type ReportCategory } from './report-categories.ts';
import { inAmsterdam } from './time.ts';

export const ALERT_KEPT_DAYS = 30;

const alertType = z.enum([
  'report_new',
  'report_update',
  'report_resolved',
  'event_reminder',
  'event_changed',
  'event_cancelled',
]);
export type AlertType = z.infer<typeof alertType>;

/** Either `reportId` or `eventId` is set. The other fields show that post as it is now. */
const alert = z.object({
  id: z.string(),
  type: alertType,
  reportId: z.string().nullable(),
  eventId: z.string().nullable(),
  title: z.string(),
  /** The report's neighbourhood, or the event's place. */
  place: z.string().nullable(),
  /** Of a report. */
  category: reportCategory.nullable(),
  point: point.nullable(),
  isResolved: z.boolean(),
  /** The author's update, or the note left on resolving. */
  text: z.string().nullable(),
  /** Of an event. */
  startsAt: z.string().nullable(),
  /** A moderator took the event down, so its title is empty and it cannot be opened. */
  isRemoved: z.boolean(),
  /** It came during quiet hours: list and count it, but show no notification. */
  silent: z.boolean(),
  isRead: z.boolean(),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alert>;

export const unreadAlerts = z.object({ unreadCount: z.number() });
export type UnreadAlerts = z.infer<typeof unreadAlerts>;

/** Newest first. */
export const alertInbox = list(alert).extend(unreadAlerts.shape);
export type AlertInbox = z.infer<typeof alertInbox>;

/** Without `ids`, every alert is marked as read. */
export const alertsRead = z.object({ ids: z.array(id).max(PAGE_SIZE.max).optional() });
export type AlertsRead = z.infer<typeof alertsRead>;

const clockTime = z.iso.time({ precision: -1 });

export const notificationSettings = z.object({
  /** The new reports to hear of. News of what one has seen too, or is going to, always comes. */
  categories: z
    .array(reportCategory)
    .overwrite((chosen) => REPORT_CATEGORIES.filter((category) => chosen.includes(category))),
  /** `HH:mm` in Amsterdam. They may run past midnight. */
  quietHours: z
    .object({ from: clockTime, until: clockTime })
    .refine(({ from, until }) => from !== until, { ...problem('invalid'), path: ['until'] })
    .nullable(),
  fireBreaksThrough: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const notificationSettingsChange = notificationSettings.partial();
export type NotificationSettingsChange = z.infer<typeof notificationSettingsChange>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  categories: [...REPORT_CATEGORIES],
  quietHours: null,
  fireBreaksThrough: true,
};

export type Delivery = 'notify' | 'silent' | 'none';

/** How an alert that goes out at `now` reaches someone, given their settings. */
export function deliveryRule(
  { type, category }: { type: AlertType | 'message'; category: ReportCategory | null },
  now: Date,
): (settings: NotificationSettings) => Delivery {
  const time = inAmsterdam(now).toFormat('HH:mm', { numberingSystem: 'latn' });
  const isFireNews = category === 'fire' && type !== 'report_resolved';

  return ({ categories, quietHours, fireBreaksThrough }) => {
    if (type === 'report_new' && category && !categories.includes(category)) return 'none';
    if (!quietHours || (isFireNews && fireBreaksThrough)) return 'notify';
    const { from, until } = quietHours;
    const isQuiet = from < until ? time >= from && time < until : time >= from || time < until;
    return isQuiet ? 'silent' : 'notify';
  };
}
