import type { Point } from '@buurtbaken/schemas/geo';
import { isInArea } from '@buurtbaken/schemas/report-rules';
import { useQuery } from '@tanstack/react-query';
import { currentLocation, locationPermission } from '@/services/location';
import { useMe } from './use-me';

async function positionIfAllowed(): Promise<Point | null> {
  if ((await locationPermission()) !== 'granted') return null;
  const result = await currentLocation();
  return result.status === 'found' ? result.point : null;
}

export interface StartingPoint {
  point: Point;
  /** True where the device's position is unknown, or outside the resident's area. */
  isGuess: boolean;
}

/** Where a new pin starts: at the device once that is found, without asking for permission. */
export function useStartingPoint(): StartingPoint {
  const { home, postcode, neighborhood } = useMe();
  const { data: position } = useQuery({
    queryKey: ['starting-point'],
    queryFn: positionIfAllowed,
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  if (position && isInArea(neighborhood, { ...position, neighborhoodId: null })) {
    return { point: position, isGuess: false };
  }
  // A home that came from the device is private, so it is never offered as a pin.
  return { point: postcode ? home : neighborhood.center, isGuess: true };
}
