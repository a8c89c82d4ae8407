import { openDatabase } from '../core/database.ts';
import { OperatorError } from '../core/errors.ts';
import { startWorkers } from '../core/jobs.ts';
import type { Region } from '../core/region.ts';
import { IN_MEMORY_DATABASE } from '../core/settings.ts';
import type { Settings } from '../core/settings.ts';
import { loadCalendarSources } from '../services/calendars/sources.ts';
import { prepareDemo } from '../services/demo/jobs.ts';
import { allJobs } from '../services/jobs.ts';
import { loadNewsSources } from '../services/news/sources.ts';
import { guardProductionData } from '../services/production-mark.ts';
import { loadRegion } from '../services/regions/load.ts';
import { placeEverythingAgain } from '../services/regions/replace.ts';
import { buildApi } from './http.ts';
import { openContext } from './open-context.ts';

export interface RunningServer {
  address: string;
  /** Finishes the requests and jobs under way, then closes everything. */
  stop(): Promise<void>;
}

function checkProductionNeeds(settings: Settings, region: Region): void {
  if (settings.mode !== 'production') return;
  const needs = {
    'DATABASE_URL (PostgreSQL)':
      settings.databaseUrl && settings.databaseUrl !== IN_MEMORY_DATABASE,
    SMTP_URL: settings.smtpUrl,
    PUBLIC_URL: settings.publicUrl,
    'an installed region (run "buurtbaken region")': region.kind === 'installed',
  };
  const missing = Object.entries(needs).flatMap(([name, isMet]) => (isMet ? [] : [name]));
  if (missing.length > 0) throw new OperatorError(`Production mode needs ${missing.join(', ')}.`);
}

/** `prefix` starts the names of the settings that say where to listen. */
function explainListenFailure(
  error: NodeJS.ErrnoException & { port?: number },
  prefix = '',
): never {
  if (error.code === 'EADDRINUSE') {
    throw new OperatorError(
      `Port ${error.port} is already in use. Stop what is using it, or set ${prefix}PORT to another.`,
    );
  }
  if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') {
    throw new OperatorError(
      `Cannot listen on this ${prefix}HOST and ${prefix}PORT: ${error.message}.`,
    );
  }
  throw error;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const region = await loadRegion(settings.dataDir);
  checkProductionNeeds(settings, region);
  // Jobs read these files later, but a mistake in one should stop the start.
  await loadNewsSources(settings.newsSourcesFile);
  if (settings.calendarSourcesFile) await loadCalendarSources(settings.calendarSourcesFile);
  const { ctx, close } = await openContext(await openDatabase(settings), { settings, region });
  try {
    await guardProductionData(ctx);
    await placeEverythingAgain(ctx);
    await prepareDemo(ctx);
    const api = await buildApi(ctx).catch((error) => explainListenFailure(error, 'METRICS_'));
    const address = await api
      .listen({ host: settings.host, port: settings.port })
      .catch(explainListenFailure);
    await startWorkers(ctx, allJobs);
    return { address, stop: () => api.close().then(close) };
  } catch (error) {
    await close();
    throw error;
  }
}
