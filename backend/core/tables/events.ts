import type { EventCategory, EventScope, RepeatInterval } from '@buurtbaken/schemas/events';
import type { Province } from '@buurtbaken/schemas/neighborhoods';
import type { Day } from '@buurtbaken/schemas/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Visibility } from './platform.ts';

export interface EventArea {
  scope: EventScope;
  municipalityId: string;
  province: Province;
}

/** What all the dates of an event share. An event that does not repeat is a series of one. */
export interface EventSeriesTable extends EventArea {
  id: string;
  authorId: string | null;
  visibility: Generated<Visibility>;
  title: string;
  description: string;
  place: string;
  searchText: string;
  category: EventCategory;
  /** Without a pin, a neighbourhood's centre: it places the event and is never shown. */
  lat: number;
  lng: number;
  hasPin: boolean;
  price: string | null;
  isFree: boolean;
  capacity: number | null;
  isPublic: Generated<boolean>;
  allDay: Generated<boolean>;
  repeatEvery: RepeatInterval | null;
  repeatFrom: Day | null;
  repeatUntil: Day | null;
  /** Set for an imported event. */
  sourceId: string | null;
  sourceUid: string | null;
  sourceName: string | null;
  sourceUrl: string | null;
  createdAt: Date;
  editedAt: Date | null;
}

/** One date. Its area follows its series by itself. */
export interface EventsTable extends EventArea {
  id: string;
  seriesId: string;
  /** The series' pin while this date is to come, so that the index can sort by distance. */
  pinLat: number | null;
  pinLng: number | null;
  startsAt: Date;
  endsAt: Date;
  isLong: GeneratedAlways<boolean>;
  /** A job sets `past` some time after the end, so reads check `endsAt` as well. */
  state: Generated<'scheduled' | 'past' | 'cancelled' | 'skipped'>;
  goingCount: Generated<number>;
  /** Counts changes: iCalendar's SEQUENCE. */
  revision: Generated<number>;
}

interface EventAttendancesTable {
  eventId: string;
  userId: string;
  /** Where the user lived on joining, for "popular with your neighbours". Cleared once past. */
  neighborhoodId: string | null;
  reminded: Generated<boolean>;
  createdAt: Date;
}

export interface EventTables {
  eventSeries: EventSeriesTable;
  events: EventsTable;
  eventAttendances: EventAttendancesTable;
  /** Recent joins and leaves, which let a list by popularity keep its order from page to page. */
  eventCountChanges: { id: Generated<number>; eventId: string; change: 1 | -1; createdAt: Date };
  calendarFeeds: { userId: string; id: Generated<string> };
}
