import type { EventDetail, EventQuota, NewEvent } from '@buurtbaken/schemas/events';
import { useState, type ReactNode } from 'react';
import { EventForm } from '@/components/events/form/event-form';
import { LimitPrompt } from '@/components/events/form/limit-prompt';
import { WithEvent } from '@/components/events/form/with-event';
import { QuotaMeter } from '@/components/events/quota-meter';
import { Screen } from '@/components/frame/screen';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCreateEvent } from '@/hooks/use-event-changes';
import { useEventQuota } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { hasCode } from '@/lib/api-error';
import { blankValues, copyValuesOf, type EventFormValues } from '@/lib/events/form';
import type { ScreenProps } from '@/lib/routes';
import { newId } from '@/lib/uuid';
import { showToast } from '@/store/toast';

function NewEventForm({
  initial,
  quota,
}: {
  initial: EventFormValues;
  quota: EventQuota;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const create = useCreateEvent();
  const [id] = useState(newId);
  const save = (event: NewEvent): Promise<EventDetail> => create.mutateAsync({ ...event, id });

  function showEvent(saved: EventDetail): void {
    showToast(t('events.form.created'));
    navigation.replace('EventDetail', { id: saved.id });
  }

  return (
    <EventForm
      title={t('events.form.newTitle')}
      submitLabel={t('events.form.publish')}
      initial={initial}
      onSave={save}
      onSaved={showEvent}
    >
      <QuotaMeter {...quota} />
      {hasCode(create.error, 'event_limit') && (
        <Sheet title={t('events.limit.notSaved')} onClose={create.reset}>
          <LimitPrompt onLeave={create.reset} />
        </Sheet>
      )}
    </EventForm>
  );
}

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactNode {
  const t = useT();
  const now = useNow();
  const title = t('events.form.newTitle');
  const copyOf = route.params?.copyOf;
  const query = useEventQuota();
  const quota = query.data;
  // Once open, the form stays: a count that changes later must not take typed text away.
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && quota && quota.used < quota.limit) setIsOpen(true);

  if (!isOpen || !quota) {
    return (
      <Screen title={title}>
        <QueryView query={query}>
          {(full) => (
            <>
              <QuotaMeter {...full} />
              <LimitPrompt />
            </>
          )}
        </QueryView>
      </Screen>
    );
  }
  if (!copyOf) return <NewEventForm initial={blankValues(now)} quota={quota} />;
  return (
    <WithEvent id={copyOf} title={title}>
      {(event) => <NewEventForm initial={copyValuesOf(event, now)} quota={quota} />}
    </WithEvent>
  );
}
