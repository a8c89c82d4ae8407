import {
  newEvent,
  type EventCategory,
  type EventChange,
  type EventDetail,
  type EventScope,
  type NewEvent,
  type RepeatInterval,
} from '@buurtbaken/schemas/events';
import type { Point } from '@buurtbaken/schemas/geo';
import type { Photo } from '@buurtbaken/schemas/photos';
import { addDays, DAY_MS, dayOf, HOUR_MS, instantAt, type Day } from '@buurtbaken/schemas/time';
import * as z from 'zod';
import { instantOf, wallClockOf, type WallClock } from '@/lib/wall-clock';

const DEFAULT_START = '14:00';
const DEFAULT_LENGTH_MS = 2 * HOUR_MS;
const WEEK_DAYS = 7;

/** Named as in the API, so that the server's field errors land beside their field. */
export interface EventFormValues {
  title: string;
  category: EventCategory;
  description: string;
  imageId: string | null;
  /** The image itself, so that a draft can show it. */
  images: Photo[];
  startsAt: WallClock;
  endsAt: WallClock;
  repeat: { every: RepeatInterval | 'never'; until: Day };
  place: string;
  pin: Point | null;
  scope: EventScope;
  price: string;
  capacity: string;
  isPublic: boolean;
}

/** Dutch groups thousands with a point, so "1.000" must not become one place. */
function capacityOf(text: string): number | null {
  const digits = text.trim().replace(/[., ](?=\d{3}\b)/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function toInput({
  startsAt,
  endsAt,
  repeat,
  pin,
  price,
  capacity,
  ...rest
}: EventFormValues): z.input<typeof newEvent> {
  return {
    ...rest,
    startsAt: instantOf(startsAt),
    endsAt: instantOf(endsAt),
    repeat: repeat.every === 'never' ? null : { every: repeat.every, until: repeat.until },
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    price: price.trim() || null,
    capacity: capacityOf(capacity),
  };
}

/** Turns what was typed into the API's input, and leaves every rule to the API's own schema. */
export const eventForm = z.transform(toInput).pipe(newEvent);

export function blankValues(now: Date): EventFormValues {
  const start = instantAt(addDays(dayOf(now), 1), DEFAULT_START);
  return {
    title: '',
    category: 'other',
    description: '',
    imageId: null,
    images: [],
    startsAt: wallClockOf(start),
    endsAt: wallClockOf(new Date(start.getTime() + DEFAULT_LENGTH_MS)),
    repeat: { every: 'never', until: '' },
    place: '',
    pin: null,
    scope: 'local',
    price: '',
    capacity: '',
    isPublic: false,
  };
}

export function isWorthKeeping({ title, description, place, images }: EventFormValues): boolean {
  return `${title}${description}${place}`.trim() !== '' || images.length > 0;
}

export function valuesOf(event: EventDetail): EventFormValues {
  const { title, category, description, image, place, lat, lng, scope, isPublic } = event;
  return {
    title,
    category,
    description,
    imageId: image?.id ?? null,
    images: image ? [image] : [],
    startsAt: wallClockOf(event.startsAt),
    endsAt: wallClockOf(event.endsAt),
    repeat: event.repeat ?? { every: 'never', until: '' },
    place,
    pin: lat === null || lng === null ? null : { lat, lng },
    scope,
    price: event.price ?? '',
    capacity: event.capacity?.toString() ?? '',
    isPublic,
  };
}

/** A copy is a single event on the same weekday and time, at least a week later and still to come. */
export function copyValuesOf(event: EventDetail, now: Date): EventFormValues {
  const values = valuesOf(event);
  const daysAgo = (Date.parse(dayOf(now)) - Date.parse(values.startsAt.day)) / DAY_MS;
  const days = WEEK_DAYS * Math.max(1, Math.floor(daysAgo / WEEK_DAYS) + 1);
  const later = ({ day, time }: WallClock): WallClock => ({ day: addDays(day, days), time });
  return {
    ...values,
    startsAt: later(values.startsAt),
    endsAt: later(values.endsAt),
    repeat: { every: 'never', until: '' },
    isPublic: false,
  };
}

/** The end moves with the start, by the clock on the wall, so that the event keeps its length. */
export function movedEnd(end: WallClock, from: WallClock, to: WallClock): WallClock {
  const read = ({ day, time }: WallClock): number => Date.parse(`${day}T${time}Z`);
  const moved = new Date(read(end) + read(to) - read(from));
  if (Number.isNaN(moved.getTime())) return end;
  const [day = '', time = ''] = moved.toISOString().split('T');
  return { day, time: time.slice(0, 5) };
}

/** Only what the organiser touched is sent, so an event under way keeps its start. */
export function changesOf(before: EventFormValues, after: NewEvent): EventChange {
  const old: Record<string, unknown> = toInput(before);
  const change: EventChange = Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old[field]),
    ),
  );
  return 'lat' in change || 'lng' in change
    ? { ...change, lat: after.lat, lng: after.lng }
    : change;
}
