import { useEffect } from 'react';
import { useMe } from '@/hooks/use-me';
import { useRegion } from '@/hooks/use-region';
import { useCatchUp, useSocketEvent } from '@/hooks/use-socket';
import { storeTilesAround } from '@/services/offline-tiles';
import { queryClient } from '@/services/query-client';
import { applyPin, applyRemoval, reportKeys } from '@/services/report-cache';

/** Keeps the cached reports, and the tiles beneath them, current on every screen. */
export function ReportsListener(): null {
  const region = useRegion();
  const { lat, lng } = useMe().neighborhood.center;

  useSocketEvent('report:changed', applyPin);
  useSocketEvent('report:removed', ({ id }) => applyRemoval(id));
  useCatchUp(() => queryClient.invalidateQueries({ queryKey: reportKeys.all }));

  useEffect(() => {
    // The map works without them while online, and the next start tries again.
    if (region) storeTilesAround({ lat, lng }, region).catch(() => undefined);
  }, [region, lat, lng]);

  return null;
}
