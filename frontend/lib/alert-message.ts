import type { Alert } from '@buurtbaken/schemas/alerts';
import { distanceMeters, type Point } from '@buurtbaken/schemas/geo';
import type { PushMessage } from '@/services/push-service';
import type { Format } from './format';
import type { Translate } from './i18n';

export const reportPath = (id: string): string => `reports/${id}`;
export const eventPath = (id: string): string => `events/${id}`;

export function alertPath({ reportId, eventId, isRemoved }: Alert): string {
  if (reportId) return reportPath(reportId);
  return eventId && !isRemoved ? eventPath(eventId) : 'alerts';
}

/** What kind of news it is: a new report's category, or what happened to the post. */
export function alertKind({ type, category }: Alert, t: Translate): string {
  return type === 'report_new' && category
    ? t(`categories.${category}.name`)
    : t(`alerts.types.${type}`);
}

export function alertTitle({ title, isRemoved }: Alert, t: Translate): string {
  return isRemoved ? t('events.removed') : title;
}

/** The distance comes first, since a long name is cut off. */
export function alertPlace({ point, place }: Alert, home: Point, format: Format): string {
  return [point && format.distance(distanceMeters(home, point)), place].filter(Boolean).join(' · ');
}

/** Its id is the post's path, so that newer news replaces it and removing the post takes it back. */
export function alertMessage(alert: Alert, place: string, t: Translate): PushMessage {
  const path = alertPath(alert);
  const title = [alertKind(alert, t), place].filter(Boolean).join(' · ');
  return {
    id: path,
    path,
    title,
    category: alert.type === 'report_new' ? alert.category : null,
    body: [alertTitle(alert, t), alert.text].filter(Boolean).join(': '),
  };
}
