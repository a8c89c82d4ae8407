import { DARK, LIGHT, type Flavor } from '@protomaps/basemaps';

export type MapScheme = 'light' | 'dark';

/** The ground is kept pale, so that the only strong colours on the map are the pins. */
export const MAP_PALETTES = {
  light: {
    land: '#F4F2ED',
    campus: '#EDE9E1',
    green: '#CFEAC4',
    wood: '#BCE0B6',
    sand: '#F3EDD7',
    water: '#A9D6F5',
    building: '#D6CFC3',
    street: '#FFFFFF',
    streetEdge: '#DAD5CB',
    highway: '#FDEFC8',
    highwayEdge: '#E8D19A',
    rail: '#A9B2BE',
    border: '#94A3B8',
    placeLabel: '#1E293B',
    label: '#55637A',
    waterLabel: '#235F8F',
    greenLabel: '#2F6A3B',
    halo: '#FFFFFF',
    home: '#2563EB',
    shade: '#0F172A',
  },
  dark: {
    land: '#172033',
    campus: '#1B253A',
    green: '#17322F',
    wood: '#153630',
    sand: '#2A2C33',
    water: '#0E3A61',
    building: '#2C3952',
    street: '#42526F',
    streetEdge: '#141C2E',
    highway: '#566180',
    highwayEdge: '#141C2E',
    rail: '#5B6880',
    border: '#64748B',
    placeLabel: '#E2E8F0',
    label: '#A9B6CA',
    waterLabel: '#86B9E4',
    greenLabel: '#8CC9A2',
    halo: '#111827',
    home: '#60A5FA',
    shade: '#000000',
  },
} as const satisfies Record<MapScheme, Record<string, string>>;

export type MapPalette = (typeof MAP_PALETTES)[MapScheme];

/** Protomaps names some seventy colours. Each takes the first tone whose pattern fits its name. */
const TONES: readonly (readonly [RegExp, keyof MapPalette])[] = [
  [/highway_casing/, 'highwayEdge'],
  [/casing/, 'streetEdge'],
  [/highway$/, 'highway'],
  [/(other|minor|minor_a|minor_b|service|link|major|runway)$/, 'street'],
  [/^(background|earth|glacier)$/, 'land'],
  [/^(park|scrub|zoo)/, 'green'],
  [/^wood/, 'wood'],
  [/^(sand|beach)$/, 'sand'],
  [/^water$/, 'water'],
  [/^buildings$/, 'building'],
  [/^railway$/, 'rail'],
  [/^boundaries$/, 'border'],
  [/^(hospital|industrial|school|pedestrian|aerodrome|military|pier)$/, 'campus'],
];

export function flavorOf(scheme: MapScheme): Flavor {
  const base = scheme === 'dark' ? DARK : LIGHT;
  const colors = Object.keys(base).flatMap((name) => {
    const tone = TONES.find(([pattern]) => pattern.test(name))?.[1];
    return tone ? [[name, MAP_PALETTES[scheme][tone]] as const] : [];
  });
  return { ...base, ...Object.fromEntries(colors), landcover: undefined };
}
