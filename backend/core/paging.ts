import type { List } from '@buurtbaken/schemas/common';
import type * as z from 'zod';
import { invalidField } from './errors.ts';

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
