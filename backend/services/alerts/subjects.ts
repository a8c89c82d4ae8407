import type { Alert } from '@buurtbaken/schemas/alerts';
import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { AlertsTable } from '../../core/tables/alerts.ts';
import { neighborhoodOf } from '../accounts/viewer.ts';

/** What an alert shows of its report or event. */
export interface Subject {
  title: string;
  category: ReportCategory | null;
  lat: number | null;
  lng: number | null;
  neighborhoodId: string | null;
  isResolved: boolean;
  place: string | null;
  startsAt: Date | null;
  text: string | null;
  isRemoved: boolean;
}

/** Follows `from alerts`. */
export const JOIN_SUBJECTS: RawBuilder<unknown> = sql`
  left join reports on reports.id = alerts.report_id
  left join events on events.id = alerts.event_id
  left join event_series series on series.id = events.series_id`;

/** The one alert that outlives its post: guests are told that a hidden event is off. */
export const IS_REMOVAL: RawBuilder<boolean> = sql`
  (alerts.type = 'event_cancelled' and series.visibility = 'hidden')`;

export const SUBJECT_COLUMNS: RawBuilder<unknown> = sql`
  coalesce(reports.title, series.title) as title, reports.category, reports.lat, reports.lng,
  reports.neighborhood_id, reports.resolved_at is not null as is_resolved,
  series.place, events.starts_at, ${IS_REMOVAL} as is_removed,
  case alerts.type
    when 'report_update' then (select text from report_updates where id = alerts.update_id)
    when 'report_resolved' then reports.resolution_note
  end as text`;

export type AlertRow = Omit<AlertsTable, 'userId'> & Subject;

export function presentAlert(ctx: Context, row: AlertRow): Alert {
  const { lat, lng, isRemoved } = row;
  return {
    id: row.id,
    type: row.type,
    reportId: row.reportId,
    eventId: row.eventId,
    title: row.title,
    place: row.place ?? neighborhoodOf(ctx, row.neighborhoodId)?.name ?? null,
    category: row.category,
    point: lat === null || lng === null ? null : { lat, lng },
    isResolved: row.isResolved,
    text: row.text,
    startsAt: row.startsAt?.toISOString() ?? null,
    silent: row.silent,
    isRemoved,
    isRead: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
    ...(isRemoved && { title: '', place: null }),
  };
}
