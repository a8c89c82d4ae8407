import * as z from 'zod';
import { commaSeparated, id, instant, list, moderationState } from './common.ts';
import { problem } from './errors.ts';
import { latitude, longitude, point } from './geo.ts';
import { DESCRIPTION_LENGTH, PHOTOS_PER_REPORT, TITLE_LENGTH } from './limits.ts';
import { photo } from './photos.ts';
import { isEmergencyCategory, kindsOf, reportCategory, reportKind } from './report-categories.ts';
import { line, paragraph } from './text.ts';
import { person } from './users.ts';

/** The newest pins that one reply holds. Past it the reply says `capped`. */
export const PINS_PER_REPLY = 5000;
export const SUMMARIES_PER_REQUEST = 50;
export const UPDATE_LENGTH = { min: 1, max: 500 } as const;
export const UPDATES_PER_REPORT = 20;

const reportStatus = z.enum(['active', 'resolved', 'hidden']);
export type ReportStatus = z.infer<typeof reportStatus>;

export const reportRange = z.enum(['24h', '7d']);
export type ReportRange = z.infer<typeof reportRange>;

/** All that the map needs to draw, filter and expire a report without asking again. */
export const reportPin = z.object({
  id: z.string(),
  category: reportCategory,
  status: reportStatus,
  lat: z.number(),
  lng: z.number(),
  createdAt: z.string(),
  resolvedAt: z.string().nullable(),
});
export type ReportPin = z.infer<typeof reportPin>;

export const reportPins = list(reportPin).extend({ capped: z.boolean() });
export type ReportPins = z.infer<typeof reportPins>;

/** A row of a list. The app orders the pins itself and asks for the rows that it shows. */
export const reportSummary = reportPin.extend({
  kind: reportKind.nullable(),
  title: z.string(),
  description: z.string(),
  neighborhoodName: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  seenCount: z.number(),
  seenByMe: z.boolean(),
  isMine: z.boolean(),
  moderation: moderationState,
});
export type ReportSummary = z.infer<typeof reportSummary>;

export const reportSummaries = list(reportSummary);
export type ReportSummaries = z.infer<typeof reportSummaries>;

const timelineEntry = z.object({
  type: z.enum(['posted', 'edited', 'update', 'resolved']),
  /** The author's update, or the note left on resolving. */
  text: z.string().nullable(),
  createdAt: z.string(),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

export const report = reportSummary.extend({
  authorId: z.string().nullable(),
  author: person.nullable(),
  neighborhoodId: z.string().nullable(),
  approximate: z.boolean(),
  emergencyCalled: z.boolean(),
  happenedAt: z.string().nullable(),
  photos: z.array(photo),
  photoUrls: z.array(z.string()),
  /** Oldest first. */
  timeline: z.array(timelineEntry),
  updatedAt: z.string(),
});
export type Report = z.infer<typeof report>;

const degrees = z.string().trim().min(1).transform(Number);
const bounds = z
  .array(degrees)
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .refine(([west, south, east, north]) => west <= east && south <= north, problem('invalid'));

/** Without `bbox`, the resident's whole area. `category` takes several, separated by commas. */
export const pinQuery = z.object({
  bbox: commaSeparated(bounds).optional().describe('west,south,east,north'),
  range: reportRange.default('24h'),
  category: commaSeparated(z.array(z.string()).pipe(z.array(reportCategory))).optional(),
});
export type PinQuery = z.infer<typeof pinQuery>;

/** Reports that are gone, or that the caller may not see, are left out of the reply. */
export const summaryQuery = z.object({
  ids: commaSeparated(z.array(id).min(1).max(SUMMARIES_PER_REQUEST)),
});

const reportFields = z.object({
  category: reportCategory,
  kind: reportKind.nullable().optional(),
  title: line(TITLE_LENGTH),
  description: paragraph(DESCRIPTION_LENGTH).optional(),
  ...point.shape,
  /** When left out of a new report, `isApproximateByDefault` decides. */
  approximate: z.boolean().optional(),
  emergencyCalled: z.boolean().optional(),
  happenedAt: instant.nullable().optional(),
  photoIds: z
    .array(id)
    .max(PHOTOS_PER_REPORT)
    .refine((ids) => new Set(ids).size === ids.length, problem('invalid'))
    .optional(),
});
type ReportFields = Partial<z.infer<typeof reportFields>>;

const kindFitsCategory = ({ category, kind }: ReportFields): boolean =>
  !category || !kind || kindsOf(category).includes(kind);
const callFitsCategory = ({ category, emergencyCalled }: ReportFields): boolean =>
  !category || !emergencyCalled || isEmergencyCategory(category);

export const newReport = reportFields
  .extend({ id: id.optional() })
  .refine(kindFitsCategory, { ...problem('invalid'), path: ['kind'] })
  .refine(callFitsCategory, { ...problem('invalid'), path: ['emergencyCalled'] });
export type NewReport = z.infer<typeof newReport>;

/** `photoIds` is the whole new set, kept photos included. */
export const reportChange = reportFields
  .partial()
  .refine(kindFitsCategory, { ...problem('invalid'), path: ['kind'] })
  .refine(callFitsCategory, { ...problem('invalid'), path: ['emergencyCalled'] })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    ...problem('required'),
    path: ['lng'],
  });
export type ReportChange = z.infer<typeof reportChange>;

export const newReportUpdate = z.object({ id: id.optional(), text: paragraph(UPDATE_LENGTH) });
export type NewReportUpdate = z.infer<typeof newReportUpdate>;

export const reportResolution = z.object({
  note: paragraph({ min: 0, max: UPDATE_LENGTH.max }).optional(),
});
export type ReportResolution = z.infer<typeof reportResolution>;
