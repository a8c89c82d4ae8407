import type { Point } from '@buurtbaken/schemas/geo';
import {
  lookupResult,
  neighborhoodDetail,
  regionInfo,
  type LookupResult,
  type NeighborhoodDetail,
  type RegionInfo,
} from '@buurtbaken/schemas/places';
import { HOUR_MS } from '@buurtbaken/schemas/time';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

const regionKeys = {
  info: ['region'],
  neighborhood: (id: string) => ['region', 'neighborhood', id],
  at: (point: Point | null) => ['region', 'at', point?.lat, point?.lng],
};

export function useRegion(): RegionInfo | undefined {
  return useQuery({
    queryKey: regionKeys.info,
    queryFn: ({ signal }) => api.get('/region', regionInfo, { signal }),
    staleTime: HOUR_MS,
  }).data;
}

export function useNeighborhood(id: string): NeighborhoodDetail | undefined {
  return useQuery({
    queryKey: regionKeys.neighborhood(id),
    queryFn: ({ signal }) => api.get(`/neighborhoods/${id}`, neighborhoodDetail, { signal }),
    staleTime: HOUR_MS,
  }).data;
}

export function useNeighborhoodAt(point: Point | null): UseQueryResult<LookupResult> {
  return useQuery({
    queryKey: regionKeys.at(point),
    queryFn: point
      ? ({ signal }) =>
          api.get('/neighborhoods/lookup', lookupResult, {
            query: { lat: point.lat, lng: point.lng },
            signal,
          })
      : skipToken,
    staleTime: HOUR_MS,
    gcTime: 0,
    meta: { persist: false },
  });
}
