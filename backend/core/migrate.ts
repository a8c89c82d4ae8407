import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { Migrator } from 'kysely/migration';
import type { Migration } from 'kysely/migration';
import { OperatorError } from './errors.ts';
import type { Tables } from './tables/index.ts';

/** SQL statements, by the name of their migration. */
type Migrations = Record<string, readonly string[]>;

function asMigration(statements: readonly string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

export async function hasBeenMigrated(db: Kysely<Tables>): Promise<boolean> {
  const { rows } = await sql`select 1 where to_regclass('kysely_migration') is not null`.execute(
    db,
  );
  return rows.length > 0;
}

/** Kysely's migrator takes a lock, so servers may start together. */
export async function migrate(db: Kysely<Tables>, migrations: Migrations): Promise<void> {
  const known = Object.entries(migrations).map(([name, steps]) => [name, asMigration(steps)]);
  const provider = { getMigrations: async () => Object.fromEntries(known) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (!error) return;

  const applied = await sql<{ name: string }>`select name from kysely_migration`
    .execute(db)
    .catch(() => ({ rows: [] }));
  if (applied.rows.some(({ name }) => !(name in migrations))) {
    throw new OperatorError(
      'This database was written by a newer Buurtbaken and was left unchanged. Upgrade to open it.',
    );
  }
  throw error;
}
