import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { boxRing } from '../../../services/regions/geometry.ts';
import { installRegion } from '../../../services/regions/install/install.ts';
import { loadRegion } from '../../../services/regions/load.ts';
import { buildArchive } from './archive.ts';

export const feature = (statcode, statnaam, box?, more = {}) => ({
  type: 'Feature',
  properties: { statcode, statnaam, ...more },
  geometry: box ? { type: 'Polygon', coordinates: [boxRing(box)] } : null,
});

export const collection = (features, more = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...more });

/** Made-up land: a row of four neighbourhoods with a canal before the last, and two islands. */
export const LEVELS = {
  buurt: [
    feature('BU05180000', 'Centrum', [5, 52, 5.02, 52.02]),
    feature('BU05180001', 'Duinzicht', [5.02, 52, 5.04, 52.02]),
    feature('BU051801A0', 'Café-kwartier', [5.04, 52, 5.06, 52.02]),
    feature('BU05180199', 'Zonder grens'),
    feature('BU03730000', 'Centrum', [5.0603, 52, 5.08, 52.02]),
    feature('BU08930000', 'Centrum', [5.3, 52, 5.32, 52.02]),
    feature('BU07960000', 'Markt', [5.3, 52.1, 5.32, 52.12]),
  ],
  wijk: [feature('WK051800', 'Wijk 00 Binnenstad'), feature('WK051801', 'Wijk 01 Oostrand')],
  gemeente: [
    feature('GM0518', "'s-Gravenhage"),
    feature('GM0373', 'Bergen (NH.)'),
    feature('GM0893', 'Bergen (L.)'),
    feature('GM0796', "'s-Hertogenbosch"),
  ],
  provincie: [
    feature('PV21', 'Friesland', [4.9, 51.9, 5.2, 52.2]),
    feature('PV31', 'Limburg', [5.2, 51.9, 5.4, 52.2]),
  ],
};
export const ALL_AREAS = Object.values(LEVELS).flat();

export const POSTCODE_TABLE = `straat;postcode;lat;lon
Kerkstraat;2511AA;52.004;5.004
Kerkstraat;2511AA;52.006;5.008
Duinweg;2511AB;52.01;5.03
Dorpsweg;2511AC;52.01;5.05
Schuur;;52.01;5.05
Overkant;1861AA;52.01;5.062
Eiland;5854AA;52.01;5.31
`;

export const ARCHIVE = buildArchive();

function writeInto(folder, name, content) {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

/** Writes the made-up land as files, and returns them as the installer's options. */
export const writeSources = (folder) => ({
  areas: [writeInto(folder, 'areas.geojson', collection(ALL_AREAS))],
  postcodes: [writeInto(folder, 'postcodes.csv', POSTCODE_TABLE)],
  tiles: writeInto(folder, 'streets.pmtiles', ARCHIVE),
});

/** A folder for one test file, and an installer whose sources default to the made-up land. */
export function useInstaller() {
  const root = mkdtempSync(join(tmpdir(), 'buurtbaken-region-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  const newFolder = () => join(root, randomUUID());

  const file = (name, content, folder = newFolder()) => writeInto(folder, name, content);

  const defaults = writeSources(newFolder());

  async function install({ dataDir = newFolder(), ...options } = {}) {
    const lines = [];
    const summary = await installRegion({
      dataDir,
      ...defaults,
      now: new Date('2027-03-10T10:00:00Z'),
      retryDelayMs: 1,
      report: (line) => lines.push(line),
      ...options,
    });
    return { summary, lines, dataDir, region: await loadRegion(dataDir) };
  }

  return { install, file, newFolder, defaults };
}
