import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Bounds, boundsAround } from '@buurtbaken/schemas/geo';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../../core/errors.ts';
import { joinBounds, toPoint } from '../geometry.ts';
import { openInstalledRegion } from '../installed/installed-region.ts';
import { regionFile, regionFolder } from '../installed/region-file.ts';
import { createLocator } from '../locator.ts';
import { CREDITS } from '../tiles/credits.ts';
import { openArchive } from './archive.ts';
import { copyTiles } from './copy-tiles.ts';
import { isUrl } from './retrying-download.ts';
import { type Area, assembleAreas, municipalityCodeOf } from './neighborhoods.ts';
import { readAreas } from './read-areas.ts';
import { placePostcodes, readPostcodes } from './read-postcodes.ts';
import { createRegionWriter, type RegionWriter } from './region-writer.ts';
import { selectAreas, type Selection } from './selection.ts';
import { refuseIfMissing } from './source-files.ts';
import { formatCount, type Workspace } from './workspace.ts';

/** So that the map does not end at the last house. */
const MAP_MARGIN_METERS = 2000;
/** Zoom 15 adds single buildings, and more than doubles a download. */
const DEFAULT_MAX_ZOOM = { download: 14, localFile: 15 };
const RETRY_DELAY_MS = 1000;

export interface InstallOptions extends Partial<Selection>, Partial<Omit<Workspace, 'folder'>> {
  dataDir: string;
  /** Each source is a URL or a path. Areas and postcodes may also be folders. */
  areas: readonly string[];
  postcodes: readonly string[];
  tiles: string;
  maxZoom?: number;
  now: Date;
}

export interface InstallSummary {
  neighborhoods: number;
  municipalities: number;
  withoutGeometry: number;
  /** Simplified until only a line was left. */
  withoutSurface: number;
  postcodes: number;
  postcodesOutside: number;
  tiles: number;
  tileBytes: number;
  maxZoom: number;
}

function mapBoxOf(areas: readonly Area[]): Bounds {
  const [west, south, east, north] = joinBounds(areas.map((area) => area.bounds));
  const corners = [toPoint([west, south]), toPoint([east, north])];
  return joinBounds(corners.map((corner) => boundsAround(corner, MAP_MARGIN_METERS)));
}

async function build(
  work: Workspace,
  writer: RegionWriter,
  options: InstallOptions,
): Promise<InstallSummary> {
  const { municipalities = [], provinces = [] } = options;
  const cbs = await readAreas(work, options.areas);
  const allAreas = assembleAreas(cbs);
  const groups = selectAreas(allAreas, { municipalities, provinces });
  const chosen = new Set(groups.flat());
  const areas = allAreas.filter((area) => chosen.has(area));
  const municipalityIds = new Set(areas.map((area) => area.neighborhood.municipalityId));
  work.report(`Areas: finding the neighbours of ${formatCount(areas.length)} neighbourhoods`);
  writer.addAreas(areas);

  const centroids = await readPostcodes(work, options.postcodes);
  work.report(`Postcodes: placing ${formatCount(centroids.size)} in their neighbourhoods`);
  // Among all areas, so that the next municipality's postcodes are not taken for offshore ones.
  const locate = createLocator(allAreas, (area) => area.shape);
  const postcodes = placePostcodes(centroids, (point) => {
    const area = locate(point);
    return area && chosen.has(area) ? area.id : undefined;
  });
  if (postcodes.length === 0) {
    throw new OperatorError(
      `None of the postcodes in ${options.postcodes.join(', ')} lies in the chosen area.`,
    );
  }
  writer.addPostcodes(postcodes);

  const archive = await openArchive(work, options.tiles, options.now);
  const maxZoom =
    options.maxZoom ?? DEFAULT_MAX_ZOOM[isUrl(options.tiles) ? 'download' : 'localFile'];
  const tiles = await copyTiles(
    work,
    archive,
    { boxes: groups.map(mapBoxOf), maxZoom },
    writer.addTile,
  );
  writer.finish({
    minZoom: 0,
    maxZoom: tiles.maxZoom,
    streetBounds: tiles.streetBounds,
    attribution: [CREDITS.openStreetMap, CREDITS.protomaps, CREDITS.cbs, CREDITS.geoNames],
  });

  const isChosen = (code: string): boolean =>
    areas.length === allAreas.length || municipalityIds.has(municipalityCodeOf(code));
  const empty = [...cbs.shapes].filter(([code, shape]) => shape.length === 0 && isChosen(code));
  const withoutSurface = empty.filter(([code]) => cbs.drawn.has(code)).length;
  const placed = postcodes.filter(({ code }) => centroids.has(code)).length;
  return {
    neighborhoods: areas.length,
    municipalities: municipalityIds.size,
    withoutGeometry: empty.length - withoutSurface,
    withoutSurface,
    postcodes: placed,
    postcodesOutside: centroids.size - placed,
    tiles: tiles.count,
    tileBytes: tiles.bytes,
    maxZoom: tiles.maxZoom,
  };
}

/** Builds a region beside the current one, which is replaced only once the new one opens. */
export async function installRegion(options: InstallOptions): Promise<InstallSummary> {
  const { dataDir, report = () => {}, retryDelayMs = RETRY_DELAY_MS } = options;
  for (const source of [...options.areas, ...options.postcodes, options.tiles])
    await refuseIfMissing(source);

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await mkdir(regionFolder(dataDir), { recursive: true });
  const lock = await open(join(regionFolder(dataDir), 'install.lock'), 'a');
  if (!tryLock(lock.fd)) {
    await lock.close();
    throw new OperatorError(`Another install is running in ${dataDir}.`);
  }

  const folder = join(regionFolder(dataDir), 'unfinished');
  const clear = (): Promise<void> => rm(folder, { recursive: true, force: true });
  try {
    // An install that was killed leaves its folder behind.
    await clear();
    await mkdir(folder);
    const path = join(folder, 'region.sqlite');
    const writer = createRegionWriter(path);
    const summary = await build({ folder, report, retryDelayMs }, writer, options).finally(
      writer.close,
    );
    openInstalledRegion(path);
    await rename(path, regionFile(dataDir));
    return summary;
  } finally {
    await clear().finally(() => lock.close());
  }
}
