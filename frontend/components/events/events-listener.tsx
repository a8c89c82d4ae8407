import { useCatchUp, useSocketEvent } from '@/hooks/use-socket';
import { catchUpOnEvents, eventKeys, forgetSeries } from '@/services/event-cache';
import { queryClient } from '@/services/query-client';

/** Keeps the cached events current on every screen. */
export function EventsListener(): null {
  useSocketEvent('event:removed', ({ seriesId }) => forgetSeries(seriesId));
  useSocketEvent('alert:new', ({ type }) => {
    const hasChanged = type === 'event_changed' || type === 'event_cancelled';
    if (hasChanged) void queryClient.invalidateQueries({ queryKey: eventKeys.all });
  });
  useCatchUp(catchUpOnEvents);
  return null;
}
