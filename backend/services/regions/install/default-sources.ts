import { DATE_PLACEHOLDER } from './archive.ts';
import { otherLevelsOf } from './read-areas.ts';

const PDOK_NEIGHBORHOODS =
  'https://api.pdok.nl/cbs/gebiedsindelingen/ogc/v1/collections/buurt_niet_gegeneraliseerd/items?f=json&limit=1000&jaarcode=2025';

export const DEFAULT_SOURCES = {
  areas: [PDOK_NEIGHBORHOODS, ...otherLevelsOf(PDOK_NEIGHBORHOODS)],
  postcodes: ['https://download.geonames.org/export/zip/NL_full.csv.zip'],
  tiles: `https://build.protomaps.com/${DATE_PLACEHOLDER}.pmtiles`,
} as const;
