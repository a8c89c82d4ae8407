import type { ReportCategory, ReportKind } from '@buurtbaken/schemas/report-categories';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Visibility } from './platform.ts';

export interface ReportsTable {
  id: Generated<string>;
  authorId: string | null;
  neighborhoodId: string | null;
  category: ReportCategory;
  kind: ReportKind | null;
  title: string;
  description: Generated<string>;
  lat: number;
  lng: number;
  approximate: Generated<boolean>;
  emergencyCalled: Generated<boolean>;
  happenedAt: Date | null;
  visibility: Generated<Visibility>;
  resolutionNote: string | null;
  resolvedAt: Date | null;
  editedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
  /** The square of about 2 km that holds the pin; see `cellsCovering`. */
  cell: GeneratedAlways<number>;
  /** The `ReportPin` as JSON. A pin is read far more often than it changes. */
  pin: GeneratedAlways<string>;
}

export interface ReportTables {
  reports: ReportsTable;
  reportConfirmations: { reportId: string; userId: string; createdAt: Date };
  reportUpdates: {
    id: Generated<string>;
    reportId: string;
    position: number;
    text: string;
    createdAt: Date;
  };
}
