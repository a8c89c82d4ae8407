import type { Point } from '@buurtbaken/schemas/geo';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Region } from '../../core/region.ts';
import { metersToEdge, type Shape, toPosition } from './geometry.ts';

const BATCH_ROWS = 2000;
/** A home is stored rounded, which can carry it this far over its neighbourhood's border. */
const ROUNDING_METERS = 80;
/** Not null, which would end an attendance's count for good, and yet no neighbourhood's id. */
const NOWHERE = '';

/** Places the next rows after an id. Returns the last id, or undefined at the table's end. */
type Placement = (tx: Context, afterId: string) => Promise<string | undefined>;

interface Row extends Point {
  id: string;
  neighborhoodId: string | null;
}
type Move = Pick<Row, 'id' | 'neighborhoodId'>;

function neighborhoodIdOf(region: Region, row: Row, isRounded: boolean): string | null {
  const found = region.locate(row)?.id ?? null;
  if (!isRounded || row.neighborhoodId === null || found === row.neighborhoodId) return found;
  const former = region.outline(row.neighborhoodId)?.coordinates as Shape | undefined;
  const isStillThere = former && metersToEdge(former, toPosition(row)) <= ROUNDING_METERS;
  return isStillThere ? row.neighborhoodId : found;
}

const movesTable = (moves: Move[]) => sql`
  unnest(${moves.map((move) => move.id)}::uuid[], ${moves.map((move) => move.neighborhoodId)}::text[])
    as moved (id, neighborhood_id)`;

function inNeighborhoods(
  table: string,
  options: {
    columnPrefix?: string;
    isRounded?: boolean;
    afterMove?: (tx: Context, moves: Move[]) => Promise<unknown>;
  } = {},
): Placement {
  const { columnPrefix = '', isRounded = false, afterMove } = options;
  const [lat, lng] = [sql.ref(`${columnPrefix}lat`), sql.ref(`${columnPrefix}lng`)];

  return async (tx, afterId) => {
    const { rows } = await sql<Row>`
      select id, ${lat} as lat, ${lng} as lng, neighborhood_id from ${sql.table(table)}
      where id > ${afterId} and ${lat} is not null order by id limit ${sql.lit(BATCH_ROWS)}`.execute(
      tx.db,
    );
    const moves = rows.flatMap((row) => {
      const neighborhoodId = neighborhoodIdOf(tx.region, row, isRounded);
      return neighborhoodId === row.neighborhoodId ? [] : { id: row.id, neighborhoodId };
    });
    await sql`
      update ${sql.table(table)} as target set neighborhood_id = moved.neighborhood_id
      from ${movesTable(moves)} where target.id = moved.id`.execute(tx.db);
    await afterMove?.(tx, moves);
    return rows.at(-1)?.id;
  };
}

const moveAttendances = (tx: Context, moves: Move[]): Promise<unknown> =>
  sql`
    update event_attendances as going
    set neighborhood_id = coalesce(moved.neighborhood_id, ${NOWHERE})
    from ${movesTable(moves)}
    where going.user_id = moved.id and going.neighborhood_id is not null`.execute(tx.db);

/** An event outside the region keeps its municipality. Imported ones follow their calendar. */
const placeEvents: Placement = async (tx, afterId) => {
  const rows = await tx.db
    .selectFrom('eventSeries')
    .select(['id', 'lat', 'lng', 'municipalityId', 'province'])
    .where('id', '>', afterId)
    .where('sourceId', 'is', null)
    .orderBy('id')
    .limit(BATCH_ROWS)
    .execute();
  const moves = rows.flatMap((row) => {
    const { municipalityId, province } = tx.region.locate(row) ?? row;
    const isSame = municipalityId === row.municipalityId && province === row.province;
    return isSame ? [] : { id: row.id, municipalityId, province };
  });
  const column = (name: keyof (typeof moves)[number]): string[] => moves.map((move) => move[name]);
  await sql`
    update event_series set municipality_id = moved.municipality_id, province = moved.province
    from unnest(${column('id')}::uuid[], ${column('municipalityId')}::text[], ${column('province')}::text[])
      as moved (id, municipality_id, province)
    where event_series.id = moved.id`.execute(tx.db);
  return rows.at(-1)?.id;
};

/** Every table that stores an area. Coordinates are never changed, so nothing is lost. */
export const PLACEMENTS: readonly Placement[] = [
  inNeighborhoods('users', { columnPrefix: 'home_', isRounded: true, afterMove: moveAttendances }),
  inNeighborhoods('reports'),
  inNeighborhoods('help_posts', { isRounded: true }),
  placeEvents,
];
