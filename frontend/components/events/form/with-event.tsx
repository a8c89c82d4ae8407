import type { EventDetail } from '@buurtbaken/schemas/events';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { ErrorState, Skeleton } from '@/components/ui/query-view';
import { useEvent } from '@/hooks/use-events';
import { ApiError } from '@/lib/api-error';

interface WithEventProps {
  id: string;
  /** Of the screen that stands in until the event is there. */
  title: string;
  children(event: EventDetail): ReactNode;
}

/** Reads the user's own event afresh and then holds it still, as the start of a form. */
export function WithEvent({ id, title, children }: WithEventProps): ReactNode {
  const { data, error, isFetching, refetch } = useEvent(id);
  const [held, setHeld] = useState<EventDetail>();
  if (!held && data && !isFetching) setHeld(data);
  if (held?.isMine) return children(held);

  const failure = held ? new ApiError('forbidden') : error;
  return (
    <Screen title={title}>
      {failure ? <ErrorState error={failure} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
