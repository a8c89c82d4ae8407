import { list } from '@buurtbaken/schemas/common';
import type { Point } from '@buurtbaken/schemas/geo';
import { neighborhood, type Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import { lookupResult, placeSearchQuery, type LookupResult } from '@buurtbaken/schemas/places';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

export function lookUpPlace(query: Point | { postcode: string }): Promise<LookupResult> {
  return api.get('/neighborhoods/lookup', lookupResult, { query });
}

/** Null while the text is too short to search for. */
export function usePlaceSearch(text: string): UseQueryResult<Neighborhood[]> | null {
  const q = placeSearchQuery.shape.q.safeParse(text).data;
  const search = useQuery({
    queryKey: ['places', q],
    queryFn: async ({ signal }) =>
      (await api.get('/neighborhoods/search', list(neighborhood), { query: { q }, signal })).items,
    enabled: q !== undefined,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  return q === undefined ? null : search;
}
