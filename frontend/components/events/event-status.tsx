import { isUnderWay, placesLeft } from '@buurtbaken/schemas/event-rules';
import type { EventSummary } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/pill';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { statusAt } from '@/lib/events/status';

/** Below this, the places left are worth a warning. */
const FEW_PLACES = 5;

/** The pills that say how an event stands. An ordinary one has none. */
export function EventStatusPills({ event }: { event: EventSummary }): ReactNode {
  const t = useT();
  const now = useNow();
  const status = statusAt(event, now);
  const left = placesLeft(event);

  if (status === 'cancelled')
    return <Pill tone="danger" icon="x-circle" label={t('events.cancelled')} />;
  if (status === 'hidden') return <Pill tone="warning" icon="eye-off" label={t('events.hidden')} />;
  if (status === 'past') return <Pill icon="clock" label={t('events.past')} />;
  return (
    <>
      {isUnderWay(event, now) && <Pill tone="danger" icon="radio" label={t('events.underWay')} />}
      {event.isGoing && <Pill tone="success" icon="check" label={t('events.youAreGoing')} />}
      {!event.isGoing && left !== null && left <= FEW_PLACES && (
        <Pill
          tone="warning"
          icon="alert-circle"
          label={left === 0 ? t('events.full') : t('events.placesLeft', { count: left })}
        />
      )}
    </>
  );
}
