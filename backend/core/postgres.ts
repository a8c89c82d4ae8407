import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { unavailable } from './errors.ts';

const CONNECT_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENTS = 1000;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE = /^(08|53|57)/;

/** How each driver reads the types that they would otherwise disagree on, by type id. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [pg.types.builtins.INT8]: Number,
  [pg.types.builtins.DATE]: String,
};

export function createPool(url: string, max: number): pg.Pool {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(id), parse);
  const pool = new pg.Pool({
    connectionString: url,
    max,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Every query here is short, and compiling one takes longer than running it.
    options: '-c jit=off',
  });
  // A lost connection fails the query that meets it. Unhandled, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

function rethrow(error: unknown): never {
  const isQueryFault = error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '');
  throw isQueryFault ? error : unavailable('database', error);
}

/**
 * Under load, the driver's own result outlives the quick garbage collections. With the rows left
 * in it, a busy server made five times as many full ones.
 */
function takeRows(result: pg.QueryResult): pg.QueryResult {
  return { ...result, rows: result.rows.splice(0) };
}

/**
 * The pool as Kysely uses it, with two additions: statements are named, so that PostgreSQL parses
 * and plans each once per connection, and an outage becomes a 503.
 */
export function preparingPool(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch(rethrow);
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client
          .query({ text, values, name: values.length > 0 ? nameOf(text) : undefined })
          .then(takeRows, rethrow);
      // Kysely's type also covers cursors, which nothing here uses.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
