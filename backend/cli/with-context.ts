import type { Context } from '../core/context.ts';
import { readSettings } from '../core/settings.ts';

/** Gives an operator command the server's database and services, for as long as it runs. */
export async function withContext(work: (ctx: Context) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  // Loaded here, so that --help answers at once.
  const [{ openDatabase }, { openContext }, { loadRegion }] = await Promise.all([
    import('../core/database.ts'),
    import('../server/open-context.ts'),
    import('../services/regions/load.ts'),
  ]);
  const region = await loadRegion(settings.dataDir);
  const { ctx, close } = await openContext(await openDatabase(settings), { settings, region });
  await work(ctx).finally(close);
}
