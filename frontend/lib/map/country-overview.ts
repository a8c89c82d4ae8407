import type { Feature, FeatureCollection, Position } from 'geojson';

/** Reads "lng,lat lng,lat ...". */
function positions(text: string): Position[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number));
}

// A sketch, good to a few kilometres: it is only shown from far away, and only without tiles.
const LAND = [
  // The mainland, clockwise from Zeeland and around the IJsselmeer.
  `3.44,51.54 3.7,51.6 3.69,51.72 3.87,51.81 4.05,51.86 4.02,51.98 4.27,52.1 4.5,52.33 4.6,52.53
   4.65,52.76 4.73,52.96 4.87,52.89 5.03,52.94 5.11,52.77 5.29,52.74 5.23,52.64 5.04,52.63
   5.09,52.43 4.99,52.36 5.3,52.3 5.13,52.38 5.43,52.51 5.6,52.6 5.6,52.77 5.71,52.84 5.36,52.87
   5.38,53.08 5.44,53.21 5.6,53.3 5.95,53.39 6.3,53.4 6.8,53.46 6.92,53.33 7.2,53.24 7.21,53
   7.08,52.84 7.05,52.64 6.72,52.64 6.7,52.49 6.98,52.46 7.07,52.24 6.69,52.04 6.83,51.97
   6.72,51.9 6.39,51.83 6.15,51.9 5.95,51.82 5.96,51.74 6.11,51.65 6.22,51.5 6.22,51.36 6.07,51.22
   6.17,51.17 5.87,51.04 6.08,50.91 6.01,50.76 5.69,50.76 5.64,50.85 5.76,50.96 5.85,51.15
   5.56,51.22 5.5,51.29 5.23,51.27 5.08,51.47 4.84,51.42 4.77,51.5 4.65,51.42 4.53,51.48 4.39,51.45
   4.42,51.37 4.22,51.39 4,51.45 3.83,51.39 3.55,51.45`,
  // Zeeuws-Vlaanderen, then the Wadden Islands from west to east.
  '3.37,51.37 3.54,51.41 3.82,51.34 4.01,51.4 4.23,51.35 3.9,51.2 3.6,51.3 3.4,51.26',
  '4.72,52.99 4.73,53.09 4.86,53.19 4.9,53.09',
  '4.86,53.22 5.05,53.31 5.1,53.29',
  '5.16,53.35 5.21,53.4 5.57,53.45 5.4,53.39',
  '5.63,53.43 5.64,53.47 5.95,53.46',
  '6.12,53.46 6.15,53.5 6.4,53.51',
];

const CITIES = {
  Amsterdam: [4.9, 52.37],
  Rotterdam: [4.48, 51.92],
  'Den Haag': [4.3, 52.08],
  Utrecht: [5.12, 52.09],
  Eindhoven: [5.48, 51.44],
  Groningen: [6.57, 53.22],
  Leeuwarden: [5.8, 53.2],
  Assen: [6.56, 52.99],
  Zwolle: [6.09, 52.51],
  Enschede: [6.89, 52.22],
  Arnhem: [5.91, 51.98],
  Lelystad: [5.47, 52.52],
  Breda: [4.78, 51.59],
  Middelburg: [3.61, 51.5],
  Maastricht: [5.69, 50.85],
};

const land = LAND.map(positions).map((ring): Feature => ({
  type: 'Feature',
  properties: {},
  geometry: { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] },
}));

const cities = Object.entries(CITIES).map(([name, coordinates]): Feature => ({
  type: 'Feature',
  properties: { name },
  geometry: { type: 'Point', coordinates },
}));

/** Ships with the app, so that the country draws when the server has never been reached. */
export const COUNTRY_OVERVIEW: FeatureCollection = {
  type: 'FeatureCollection',
  features: [...land, ...cities],
};
