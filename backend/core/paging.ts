import { id, instant } from '@buurtbaken/schemas/common';
import type { List, PageQuery } from '@buurtbaken/schemas/common';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { invalidField } from './errors.ts';

/** A time as a cursor holds it. PostgreSQL fails on some of the other forms that ISO 8601 has. */
export const cursorTime = instant.pipe(z.iso.datetime({ precision: 3 }));
export const timeCursor = z.tuple([cursorTime, id]);

/** Reads the sort key that `toPage` wrote. Cursors come from clients, so `schema` must be strict. */
export function readCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'invalid', 'This cursor does not belong to this list.');
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  sortKey: (row: Row) => unknown,
  present: (row: Row) => Item,
): List<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor:
      last === undefined ? null : Buffer.from(JSON.stringify(sortKey(last))).toString('base64url'),
  };
}

/** One page of a query, by its column `time` and then by its `id`, newest first. */
export async function newestFirst<
  Database,
  Table extends keyof Database,
  Time extends string,
  Row extends { id: string } & Record<Time, Date>,
  Item,
>(
  query: SelectQueryBuilder<Database, Table, Row>,
  time: Time,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
): Promise<List<Item>> {
  const last = readCursor(timeCursor, cursor);
  const rest = last
    ? query.where(sql<boolean>`(${sql.ref(time)}, id) < (${sql.join(last)})`)
    : query;
  const rows = (await rest
    .orderBy(sql`${sql.ref(time)} desc, id desc`)
    .limit(limit + 1)
    .execute()) as Row[];
  return toPage(rows, limit, (row) => [row[time], row.id], present);
}
