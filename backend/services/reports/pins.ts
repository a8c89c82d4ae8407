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
import { batched } from '../../core/batch.ts';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaBounds, reportIsInArea } from './area.ts';
import { cellsCovering } from './cells.ts';

/** Few enough that a busy server still spreads its work over several connections. */
const VIEWS_PER_QUERY = 8;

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
  hours: number;
  categories?: string[];
}

const MAY_SEE = sql`${isListedFor({ blockedIds: sql`view.blocked` }, 'reports')} and (view.inside
  or ${reportIsInArea({ id: sql`view.home`, center: { lat: sql`view.lat`, lng: sql`view.lng` } })})`;

const readViews = batched(async (ctx, views: readonly View[]) => {
  const now = sql`${ctx.clock.now()}::timestamptz`;
  const { rows } = await sql<{ pins: string; count: number }>`
    select pins, count
    from rows from (json_to_recordset(${JSON.stringify(views)}) as (
      home text, lat float8, lng float8, blocked uuid[], cells int[], west float8, south float8,
      east float8, north float8, inside boolean, hours int, categories text[])) with ordinality view,
    lateral (
      select coalesce(string_agg(pin, ','), '') as pins, count(*) from (
        select pin from reports
        where cell = any(view.cells) and created_at > ${now} - make_interval(hours => view.hours)
          and reports.lat between south and north and reports.lng between west and east
          and (resolved_at is null
            or resolved_at > ${now} - make_interval(hours => ${sql.lit(RESOLVED_ON_MAP_HOURS)}))
          and (categories is null or category = any(categories)) and ${MAY_SEE}
        order by created_at desc limit ${sql.lit(PINS_PER_REPLY + 1)}) newest) found
    order by ordinality`.execute(ctx.db);

  return rows.map(({ pins, count }) => {
    const capped = count > PINS_PER_REPLY;
    const items = capped ? pins.slice(0, pins.lastIndexOf(',{')) : pins;
    return `{"items":[${items}],"nextCursor":null,"capped":${capped}}`;
  });
}, VIEWS_PER_QUERY);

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
export function listPins(ctx: Context, resident: Resident, query: PinQuery): Promise<string> {
  const { id, center } = resident.neighborhood;
  const area = areaBounds(ctx, resident.neighborhood);
  const box = query.bbox ? overlap(area, query.bbox) : area;
  const [west, south, east, north] = box;
  return readViews(ctx, {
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
    hours: REPORT_RANGE_HOURS[query.range],
    categories: query.category && [...new Set(query.category)],
  });
}
