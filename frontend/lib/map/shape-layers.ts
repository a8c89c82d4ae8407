import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { MAP_PALETTES, type MapScheme } from './palette';
import type { ShapeRole } from './shapes';

export const SHAPE_SOURCE = 'shapes';

type ShapeLayer = FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification;

function forRole(
  role: ShapeRole,
  part: string,
): { id: string; source: string; filter: FilterSpecification } {
  return { id: `${role}-${part}`, source: SHAPE_SOURCE, filter: ['==', ['get', 'role'], role] };
}

export function shapeLayers(scheme: MapScheme): ShapeLayer[] {
  const { home, shade, halo, border } = MAP_PALETTES[scheme];
  return [
    {
      ...forRole('beyond', 'fill'),
      type: 'fill',
      paint: {
        'fill-color': shade,
        // From afar it would only turn the whole country grey.
        'fill-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          8,
          0,
          10,
          scheme === 'dark' ? 0.35 : 0.1,
        ],
      },
    },
    {
      ...forRole('edge', 'line'),
      type: 'line',
      paint: { 'line-color': border, 'line-width': 2, 'line-dasharray': [3, 2] },
    },
    {
      ...forRole('home', 'fill'),
      type: 'fill',
      paint: { 'fill-color': home, 'fill-opacity': 0.04 },
    },
    {
      ...forRole('home', 'line'),
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': home, 'line-width': 2, 'line-opacity': 0.6 },
    },
    {
      ...forRole('blur', 'fill'),
      type: 'fill',
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.2 },
    },
    {
      ...forRole('dot', 'circle'),
      type: 'circle',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': 5,
        'circle-stroke-color': halo,
        'circle-stroke-width': 2,
      },
    },
    {
      ...forRole('position', 'glow'),
      type: 'circle',
      paint: { 'circle-color': home, 'circle-radius': 20, 'circle-opacity': 0.18 },
    },
    {
      ...forRole('position', 'circle'),
      type: 'circle',
      paint: {
        'circle-color': home,
        'circle-radius': 7,
        'circle-stroke-color': halo,
        'circle-stroke-width': 3,
      },
    },
  ];
}
