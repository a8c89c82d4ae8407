import { Command, InvalidArgumentError } from 'commander';
import { readSettings } from '../core/settings.ts';
import type { InstallSummary } from '../services/regions/install/install.ts';
import { formatCount, formatMegabytes } from '../services/regions/install/workspace.ts';
import { locate } from './arguments.ts';

const ZOOM_RANGE = { min: 10, max: 15 };

interface Flags {
  municipality?: string[];
  province?: string[];
  areas?: string[];
  postcodes?: string[];
  tiles?: string;
  maxZoom?: number;
}

function parseZoom(value: string): number {
  const zoom = Number(value);
  if (Number.isInteger(zoom) && zoom >= ZOOM_RANGE.min && zoom <= ZOOM_RANGE.max) return zoom;
  throw new InvalidArgumentError(
    `Give a whole number from ${ZOOM_RANGE.min} to ${ZOOM_RANGE.max}.`,
  );
}

function describe(summary: InstallSummary, dataDir: string): string {
  const count = (name: keyof InstallSummary): string => formatCount(summary[name]);
  return `
Installed the region in ${dataDir}.
  Municipalities  ${count('municipalities')}
  Neighbourhoods  ${count('neighborhoods')}
  Left out        ${count('withoutGeometry')} without geometry, ${count('withoutSurface')} whose outline encloses nothing
  Postcodes       ${count('postcodes')} (${count('postcodesOutside')} more lie outside the region)
  Map tiles       ${count('tiles')} (${formatMegabytes(summary.tileBytes)}, up to zoom ${summary.maxZoom})
The server uses it from its next start.`;
}

async function install(flags: Flags): Promise<void> {
  const { dataDir } = readSettings(process.env);
  const { installRegion } = await import('../services/regions/install/install.ts');
  const { DEFAULT_SOURCES } = await import('../services/regions/install/default-sources.ts');
  const summary = await installRegion({
    dataDir,
    municipalities: flags.municipality,
    provinces: flags.province,
    areas: (flags.areas ?? DEFAULT_SOURCES.areas).map(locate),
    postcodes: (flags.postcodes ?? DEFAULT_SOURCES.postcodes).map(locate),
    tiles: locate(flags.tiles ?? DEFAULT_SOURCES.tiles),
    maxZoom: flags.maxZoom,
    now: new Date(),
    report: console.log,
  });
  console.log(describe(summary, dataDir));
}

export const regionCommand: Command = new Command('region')
  .description('Install real neighbourhoods, postcodes and streets in DATA_DIR')
  .option('--municipality <name...>', 'only these municipalities (default: the whole country)')
  .option('--province <name...>', 'only these provinces')
  .option('--areas <source...>', 'CBS areas: GeoJSON, TopoJSON, a folder or a URL (default: PDOK)')
  .option('--postcodes <source...>', 'a table, a folder or a URL (default: GeoNames)')
  .option('--tiles <source>', 'a Protomaps archive or its URL (default: the newest daily build)')
  .option(
    '--max-zoom <level>',
    'the most detailed tiles (default: 14 from a URL, 15 from a file)',
    parseZoom,
  )
  .action(install);
