import { distanceMeters } from '@buurtbaken/schemas/geo';
import type { Bounds, Point } from '@buurtbaken/schemas/geo';
import {
  REPORT_RANGE_HOURS,
  RESOLVED_ON_MAP_HOURS,
  VISIBLE_RADIUS_METERS,
} from '@buurtbaken/schemas/limits';
import { PINS_PER_REPLY } from '@buurtbaken/schemas/reports';
import type { PinQuery } from '@buurtbaken/schemas/reports';
import { sql } from 'kysely';
import { sharedQuery } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaBounds, reportIsInArea } from './area.ts';
import { cellsCovering } from './cells.ts';

/** One map request, as the query reads it. */
interface View extends Point {
  home: string;
  blocked: string[];
  cells: number[];
  west: number;
  south: number;
  east: number;
  north: number;
  /** True where the whole box is in the area, which saves a distance for each pin. */
  inside: boolean;
  now: string;
  hours: number;
  categories?: string[];
}

const VIEW_TYPES: Record<keyof View, string> = {
  home: 'text',
  lat: 'float8',
  lng: 'float8',
  blocked: 'uuid[]',
  cells: 'int[]',
  west: 'float8',
  south: 'float8',
  east: 'float8',
  north: 'float8',
  inside: 'boolean',
  now: 'timestamptz',
  hours: 'int',
  categories: 'text[]',
};

const MAY_SEE = sql`${isListedFor({ blockedIds: sql`ask.blocked` }, 'reports')} and (ask.inside
  or ${reportIsInArea({ id: sql`ask.home`, center: { lat: sql`ask.lat`, lng: sql`ask.lng` } })})`;

const readView = sharedQuery<View, { pins: string; count: number }>(
  VIEW_TYPES,
  sql`select coalesce(string_agg(pin, ','), '') as pins, count(*) from (
    select pin from reports
    where cell = any(ask.cells) and created_at > ask.now - make_interval(hours => ask.hours)
      and reports.lat between ask.south and ask.north and reports.lng between ask.west and ask.east
      and (resolved_at is null
        or resolved_at > ask.now - make_interval(hours => ${sql.lit(RESOLVED_ON_MAP_HOURS)}))
      and (ask.categories is null or category = any(ask.categories)) and ${MAY_SEE}
    order by created_at desc limit ${sql.lit(PINS_PER_REPLY + 1)}) newest`,
);

function overlap(a: Bounds, b: Bounds): Bounds {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

function isInsideCircle([west, south, east, north]: Bounds, center: Point): boolean {
  const lng = center.lng - west > east - center.lng ? west : east;
  return [south, north].every(
    (lat) => distanceMeters(center, { lat, lng }) < VISIBLE_RADIUS_METERS,
  );
}

/** `ReportPins` as JSON text, newest first. */
export async function listPins(ctx: Context, resident: Resident, query: PinQuery): Promise<string> {
  const { id, center } = resident.neighborhood;
  const area = areaBounds(ctx, resident.neighborhood);
  const box = query.bbox ? overlap(area, query.bbox) : area;
  const [west, south, east, north] = box;
  const { pins, count } = await readView(ctx, {
    home: id,
    lat: center.lat,
    lng: center.lng,
    blocked: resident.blockedIds,
    cells: cellsCovering(box),
    west,
    south,
    east,
    north,
    inside: isInsideCircle(box, center),
    now: ctx.clock.now().toISOString(),
    hours: REPORT_RANGE_HOURS[query.range],
    categories: query.category && [...new Set(query.category)],
  });
  const capped = count > PINS_PER_REPLY;
  const items = capped ? pins.slice(0, pins.lastIndexOf(',{')) : pins;
  return `{"items":[${items}],"nextCursor":null,"capped":${capped}}`;
}
