import type { ReactNode } from 'react';
import { EventForm } from '@/components/events/form/event-form';
import { WithEvent } from '@/components/events/form/with-event';
import { Notice } from '@/components/ui/notice';
import { useChangeEvent } from '@/hooks/use-event-changes';
import { useT } from '@/hooks/use-t';
import { changesOf, valuesOf } from '@/lib/events/form';
import type { ScreenProps } from '@/lib/routes';
import { showToast } from '@/store/toast';

export function EditEventScreen({ route, navigation }: ScreenProps<'EditEvent'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  const change = useChangeEvent(id);
  const title = t('events.form.editTitle');

  function showEvent(): void {
    showToast(t('events.form.saved'));
    if (navigation.isFocused()) navigation.popTo('EventDetail', { id });
  }

  return (
    <WithEvent id={id} title={title}>
      {(event) => (
        <EventForm
          title={title}
          submitLabel={t('common.save')}
          initial={valuesOf(event)}
          isSavedSeries={event.repeat !== null}
          onSave={(edited) => change.mutateAsync(changesOf(valuesOf(event), edited))}
          onSaved={showEvent}
        >
          {event.repeat && <Notice icon="repeat" text={t('events.form.seriesNotice')} />}
          {event.goingCount > 0 && <Notice icon="bell" text={t('events.form.attendeesNotice')} />}
        </EventForm>
      )}
    </WithEvent>
  );
}
