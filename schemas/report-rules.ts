import { distanceMeters, type Point } from './geo.ts';
import {
  ALERT_RADIUS_METERS,
  REPORT_RANGE_HOURS,
  RESOLVED_ON_MAP_HOURS,
  VISIBLE_RADIUS_METERS,
} from './limits.ts';
import type { Neighborhood } from './neighborhoods.ts';
import { isEmergencyCategory, type ReportCategory } from './report-categories.ts';
import type { ReportPin, ReportRange } from './reports.ts';
import { HOUR_MS } from './time.ts';

const FRESH_REPORT_HOURS = 1;
const SIMILAR_REPORT = { meters: 250, hours: 24 } as const;

function isWithinHours(instant: string, hours: number, now: Date): boolean {
  return now.getTime() - Date.parse(instant) < hours * HOUR_MS;
}

/** A resident's area is a circle around their neighbourhood's centre, plus the neighbourhood. */
export function isInArea(
  home: Pick<Neighborhood, 'id' | 'center'>,
  spot: Point & { neighborhoodId: string | null },
): boolean {
  return (
    spot.neighborhoodId === home.id || distanceMeters(home.center, spot) <= VISIBLE_RADIUS_METERS
  );
}

/** A report leaves the map when it is older than the range, or a day after it was resolved. */
export function isOnMap(pin: ReportPin, range: ReportRange, now: Date): boolean {
  return (
    pin.status !== 'hidden' &&
    isWithinHours(pin.createdAt, REPORT_RANGE_HOURS[range], now) &&
    (pin.resolvedAt === null || isWithinHours(pin.resolvedAt, RESOLVED_ON_MAP_HOURS, now))
  );
}

export function isFresh(pin: ReportPin, now: Date): boolean {
  return pin.status === 'active' && isWithinHours(pin.createdAt, FRESH_REPORT_HOURS, now);
}

export function nearestFirst<Place extends Point>(places: readonly Place[], from: Point): Place[] {
  return places
    .map((place) => ({ place, meters: distanceMeters(from, place) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ place }) => place);
}

/** Reports that may be about the same thing as a draft, nearest first. */
export function similarReports(
  pins: readonly ReportPin[],
  draft: Point & { category: ReportCategory },
  now: Date,
): ReportPin[] {
  const similar = pins.filter(
    (pin) =>
      pin.category === draft.category &&
      pin.status === 'active' &&
      isWithinHours(pin.createdAt, SIMILAR_REPORT.hours, now) &&
      distanceMeters(draft, pin) <= SIMILAR_REPORT.meters,
  );
  return nearestFirst(similar, draft);
}

/** Fresh reports of danger close to home: fires first, and otherwise in the given order. */
export function urgentReports(pins: readonly ReportPin[], home: Point, now: Date): ReportPin[] {
  return pins
    .filter(
      (pin) =>
        isEmergencyCategory(pin.category) &&
        isFresh(pin, now) &&
        distanceMeters(home, pin) <= ALERT_RADIUS_METERS.free,
    )
    .sort((a, b) => Number(b.category === 'fire') - Number(a.category === 'fire'));
}
