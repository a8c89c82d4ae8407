import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { PostcodeMatch, Region } from '../../../core/region.ts';
import { findAdjacent } from '../adjacency.ts';
import { fingerprint } from '../fingerprint.ts';
import { boundsOf, type Shape } from '../geometry.ts';
import { createLocator } from '../locator.ts';
import { SAMPLE_AREAS } from '../sample-town.ts';
import { CREDITS } from '../tiles/credits.ts';
import { createTileCutter } from '../tiles/tile-cutter.ts';
import { countryFeatures } from './country-map.ts';
import { isInCountry } from './country.ts';
import { nearestPlace, placesAround, shapeOfPlace } from './place-areas.ts';
import { dutchPlaces } from './places.ts';
import { mainTownOf } from './postcode-towns.ts';
import { townFeatures } from './town-map.ts';
import { townLand } from './town-plan.ts';

const MAX_ZOOM = 15;
/** Raise it after changing how the map is drawn, since clients keep tiles for good. */
const DRAWING_REVISION = 2;

function matchPostcode(postcode: string): PostcodeMatch | undefined {
  const sample = SAMPLE_AREAS.find((area) => postcode.startsWith(area.postcodeDigits));
  const neighborhood = sample?.neighborhood ?? mainTownOf(postcode);
  return neighborhood && { neighborhood, point: neighborhood.center, approximate: !sample };
}

/** The whole country in rough areas, and one fictional town in detail, all from packages. */
export function createStarterRegion(): Region {
  const neighborhoods = [...SAMPLE_AREAS.map((area) => area.neighborhood), ...dutchPlaces()];
  const byId = new Map<string, Neighborhood>(neighborhoods.map((each) => [each.id, each]));
  const locateInSample = createLocator(SAMPLE_AREAS, (area) => area.shape);
  const adjacentInSample = findAdjacent(SAMPLE_AREAS);
  const shapes = new Map<string, Shape>(SAMPLE_AREAS.map((area) => [area.id, area.shape]));
  const id = `starter-${fingerprint(neighborhoods)}`;

  function shapeOf(neighborhoodId: string): Shape | undefined {
    const place = byId.get(neighborhoodId);
    if (place && !shapes.has(place.id)) shapes.set(place.id, shapeOfPlace(place));
    return shapes.get(neighborhoodId);
  }

  return {
    id,
    kind: 'starter',
    basemap: {
      version: `${id}-${DRAWING_REVISION}`,
      minZoom: 0,
      maxZoom: MAX_ZOOM,
      streetBounds: boundsOf(SAMPLE_AREAS.flatMap((area) => area.shape)),
      attribution: [CREDITS.geoNames, CREDITS.naturalEarth],
    },
    neighborhood: (neighborhoodId) => byId.get(neighborhoodId),
    neighborhoods: () => neighborhoods,
    locate: (point) =>
      locateInSample(point)?.neighborhood ?? (isInCountry(point) ? nearestPlace(point) : undefined),
    postcode: matchPostcode,
    adjacentIds(neighborhoodId) {
      const place = byId.get(neighborhoodId);
      if (!place) return [];
      return adjacentInSample.get(place.id) ?? placesAround(place).map((other) => other.id);
    },
    bounds(neighborhoodId) {
      const shape = shapeOf(neighborhoodId);
      return shape && boundsOf(shape);
    },
    outline(neighborhoodId) {
      const coordinates = shapeOf(neighborhoodId);
      return coordinates && { type: 'MultiPolygon', coordinates };
    },
    tile: createTileCutter(() => [...countryFeatures([[townLand()]]), ...townFeatures()], MAX_ZOOM),
  };
}
