import type { Bounds } from '@buurtbaken/schemas/geo';
import { REPORT_RANGE_HOURS, RESOLVED_ON_MAP_HOURS } from '@buurtbaken/schemas/limits';
import { PINS_PER_REPLY } from '@buurtbaken/schemas/reports';
import type { PinQuery } from '@buurtbaken/schemas/reports';
import { addMs, HOUR_MS } from '@buurtbaken/schemas/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Resident } from '../accounts/viewer.ts';
import { isListedFor } from '../visibility.ts';
import { areaBounds, reportIsInArea } from './area.ts';
import { cellsCovering } from './cells.ts';

function overlap(a: Bounds, b: Bounds): Bounds {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** `ReportPins` as JSON text, newest first. */
export async function listPins(ctx: Context, resident: Resident, query: PinQuery): Promise<string> {
  const area = areaBounds(ctx, resident.neighborhood);
  const view = query.bbox ? overlap(area, query.bbox) : area;
  const [west, south, east, north] = view;
  const hoursAgo = (hours: number): Date => addMs(ctx.clock.now(), -hours * HOUR_MS);

  const { rows } = await sql<{ pins: string | null; count: number }>`
    select string_agg(pin, ',') as pins, count(*) as count from (
      select pin from reports
      where cell = any(${cellsCovering(view)}::integer[])
        and created_at > ${hoursAgo(REPORT_RANGE_HOURS[query.range])}
        and lat between ${south} and ${north} and lng between ${west} and ${east}
        and (resolved_at is null or resolved_at > ${hoursAgo(RESOLVED_ON_MAP_HOURS)})
        and ${query.category ? sql`category = any(${query.category}::text[])` : sql`true`}
        and ${isListedFor(resident, 'reports')} and ${reportIsInArea(resident.neighborhood)}
      order by created_at desc limit ${sql.lit(PINS_PER_REPLY + 1)}
    ) newest`.execute(ctx.db);

  const pins = rows[0]?.pins ?? '';
  const capped = (rows[0]?.count ?? 0) > PINS_PER_REPLY;
  const items = capped ? pins.slice(0, pins.lastIndexOf(',{')) : pins;
  return `{"items":[${items}],"nextCursor":null,"capped":${capped}}`;
}
