import { DARK, LIGHT, type Flavor } from '@protomaps/basemaps';
import { MAP_PALETTES, type MapPalette, type MapScheme } from './palette';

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
