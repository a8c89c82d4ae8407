import { existsSync } from 'node:fs';
import type { Context } from '../core/context.ts';
import { OperatorError } from '../core/errors.ts';
import { embeddedDatabaseFolder, readSettings } from '../core/settings.ts';

const ADVICE = 'Set DATABASE_URL or DATA_DIR as the server has it.';

/** Gives an operator command the server's database and services, for as long as it runs. */
export async function withContext(work: (ctx: Context) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  // A new, empty database would answer as if all were well.
  if (!settings.databaseUrl && !existsSync(embeddedDatabaseFolder(settings.dataDir))) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. ${ADVICE}`);
  }
  // Loaded here, so that --help answers at once.
  const [{ openDatabase }, { hasBeenMigrated }, { openContext }, { loadRegion }] =
    await Promise.all([
      import('../core/database.ts'),
      import('../core/migrate.ts'),
      import('../server/open-context.ts'),
      import('../services/regions/load.ts'),
    ]);
  const region = await loadRegion(settings.dataDir);
  const database = await openDatabase(settings);
  if (!(await hasBeenMigrated(database.db))) {
    await database.close();
    throw new OperatorError(`No server has used the database that these settings name. ${ADVICE}`);
  }
  const { ctx, close } = await openContext(database, { settings, region });
  await work(ctx).finally(close);
}
