import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapPalette } from './palette';

/** What labels are drawn with: glyph files on phones, and the app's own font on the web. */
export interface Lettering {
  glyphs?: string;
  regular: string;
  strong: string;
}

type Label = Omit<SymbolLayerSpecification, 'type' | 'source' | 'paint'> & {
  color: keyof MapPalette;
  strong?: boolean;
};

const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 320 } as const;

/** Later labels win where two collide. */
const LABELS: Label[] = [
  {
    id: 'house-numbers',
    'source-layer': 'buildings',
    minzoom: 17.5,
    filter: ['==', ['get', 'kind'], 'address'],
    layout: { 'text-field': ['get', 'addr_housenumber'], 'text-size': 11 },
    color: 'label',
  },
  {
    id: 'waterways',
    'source-layer': 'water',
    minzoom: 13,
    filter: ['==', ['geometry-type'], 'LineString'],
    layout: { ...ALONG_LINE, 'text-size': 12, 'text-letter-spacing': 0.08 },
    color: 'waterLabel',
  },
  {
    id: 'lakes',
    'source-layer': 'water',
    filter: ['==', ['geometry-type'], 'Point'],
    layout: { 'text-size': 12, 'text-letter-spacing': 0.08 },
    color: 'waterLabel',
  },
  {
    id: 'landmarks',
    'source-layer': 'pois',
    minzoom: 16,
    filter: [
      'match',
      ['get', 'kind'],
      ['station', 'school', 'hospital', 'townhall', 'library', 'supermarket', 'place_of_worship'],
      true,
      false,
    ],
    layout: { 'text-size': 11, 'text-max-width': 7 },
    color: 'label',
  },
  {
    id: 'parks',
    'source-layer': 'pois',
    minzoom: 14,
    filter: ['match', ['get', 'kind'], ['park', 'forest', 'garden', 'cemetery'], true, false],
    layout: { 'text-size': 12, 'text-max-width': 7 },
    color: 'greenLabel',
  },
  {
    id: 'streets',
    'source-layer': 'roads',
    minzoom: 14.5,
    filter: ['match', ['get', 'kind'], ['minor_road', 'other', 'path'], true, false],
    layout: { ...ALONG_LINE, 'text-size': ['interpolate', ['linear'], ['zoom'], 15, 11, 18, 14] },
    color: 'label',
  },
  {
    id: 'main-roads',
    'source-layer': 'roads',
    minzoom: 12,
    filter: ['match', ['get', 'kind'], ['highway', 'major_road'], true, false],
    layout: { ...ALONG_LINE, 'text-size': ['interpolate', ['linear'], ['zoom'], 13, 11, 18, 15] },
    color: 'label',
  },
  {
    id: 'neighborhoods',
    'source-layer': 'places',
    minzoom: 12,
    maxzoom: 16.5,
    filter: ['match', ['get', 'kind'], ['neighbourhood', 'macrohood'], true, false],
    layout: {
      'text-size': 11,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-max-width': 8,
      'text-padding': 12,
    },
    color: 'label',
    strong: true,
  },
  {
    id: 'towns',
    'source-layer': 'places',
    maxzoom: 15,
    filter: ['==', ['get', 'kind'], 'locality'],
    layout: {
      'text-size': ['interpolate', ['linear'], ['zoom'], 6, 12, 13, 17],
      'text-padding': 10,
      'symbol-sort-key': ['coalesce', ['get', 'min_zoom'], 20],
    },
    color: 'placeLabel',
    strong: true,
  },
];

export function labelLayer(
  { color, strong, layout, ...layer }: Label,
  source: string,
  palette: MapPalette,
  lettering: Lettering,
): SymbolLayerSpecification {
  return {
    ...layer,
    type: 'symbol',
    source,
    layout: {
      // The name on the street sign, in whichever language the app is.
      'text-field': ['get', 'name'],
      'text-font': [strong ? lettering.strong : lettering.regular],
      ...layout,
    },
    paint: {
      'text-color': palette[color],
      'text-halo-color': palette.halo,
      'text-halo-width': 1.25,
    },
  };
}

/** Text only: Protomaps' own labels need a sprite sheet, and its icons would compete with pins. */
export function labelLayers(
  source: string,
  palette: MapPalette,
  lettering: Lettering,
): SymbolLayerSpecification[] {
  return LABELS.map((label) => labelLayer(label, source, palette, lettering));
}
