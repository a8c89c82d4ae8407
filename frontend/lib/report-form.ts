import { approximatePoint, type Point } from '@buurtbaken/schemas/geo';
import { photo } from '@buurtbaken/schemas/photos';
import { isApproximateByDefault, type ReportCategory } from '@buurtbaken/schemas/report-categories';
import { newReport, type NewReport, type Report } from '@buurtbaken/schemas/reports';
import * as z from 'zod';

/** The server's rules, with the photos themselves beside their ids so that a draft can show them. */
export const reportForm = newReport.safeExtend({ photos: z.array(photo) });
export type ReportFormValues = z.infer<typeof reportForm>;

export function blankReport(
  id: string,
  category: ReportCategory,
  { lat, lng }: Point,
): ReportFormValues {
  return {
    id,
    category,
    lat,
    lng,
    kind: null,
    title: '',
    description: '',
    approximate: isApproximateByDefault(category),
    emergencyCalled: false,
    happenedAt: null,
    photoIds: [],
    photos: [],
  };
}

export function valuesOf(report: Report): ReportFormValues {
  const { category, kind, title, description, lat, lng, photos } = report;
  const { approximate, emergencyCalled, happenedAt } = report;
  const photoIds = photos.map(({ id }) => id);
  return {
    category,
    kind,
    title,
    description,
    lat,
    lng,
    approximate,
    emergencyCalled,
    happenedAt,
    photoIds,
    photos,
  };
}

/** An exact spot that is to be approximate never leaves the device. */
export function requestOf(values: ReportFormValues): NewReport {
  return newReport.parse({ ...values, ...(values.approximate && approximatePoint(values)) });
}

export function isWorthKeeping({ title, description, photos }: ReportFormValues): boolean {
  return title !== '' || Boolean(description) || photos.length > 0;
}
