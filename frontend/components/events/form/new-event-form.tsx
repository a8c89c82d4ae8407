import type { EventDetail, EventQuota, NewEvent } from '@buurtbaken/schemas/events';
import { useRef, useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCreateEvent } from '@/hooks/use-event-changes';
import { useT } from '@/hooks/use-t';
import { hasCode } from '@/lib/api-error';
import { isWorthKeeping, type EventFormValues } from '@/lib/events/form';
import { newId } from '@/lib/uuid';
import type { EventDraft } from '@/store/events';
import { showToast } from '@/store/toast';
import { QuotaMeter } from '../quota-meter';
import { EventForm } from './event-form';
import { LimitPrompt } from './limit-prompt';

interface NewEventFormProps {
  initial: Pick<EventDraft, 'values'> & Partial<EventDraft>;
  quota: EventQuota;
  /** Keeps the draft, or drops it on null. Without this, leaving the form asks first. */
  onDraftChange?(draft: EventDraft | null): void;
  notice?: ReactNode;
}

export function NewEventForm({
  initial,
  quota,
  onDraftChange,
  notice,
}: NewEventFormProps): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const create = useCreateEvent();
  const [id] = useState(() => initial.id ?? newId());
  const draft = useRef<EventDraft>({ wasSent: false, ...initial, id });

  function keep(change: Partial<EventDraft>): void {
    draft.current = { ...draft.current, ...change };
    onDraftChange?.(isWorthKeeping(draft.current.values) ? draft.current : null);
  }

  function save(event: NewEvent): Promise<EventDetail> {
    const { wasSent } = draft.current;
    keep({ wasSent: true });
    return create.mutateAsync({ id, event, wasSent });
  }

  function showEvent(saved: EventDetail): void {
    onDraftChange?.(null);
    showToast(t('events.form.created'));
    if (navigation.isFocused()) navigation.replace('EventDetail', { id: saved.id });
  }

  return (
    <EventForm
      title={t('events.form.newTitle')}
      submitLabel={t('events.form.publish')}
      initial={initial.values}
      onChange={onDraftChange && ((values: EventFormValues) => keep({ values }))}
      onSave={save}
      onSaved={showEvent}
    >
      {notice}
      <QuotaMeter {...quota} />
      {hasCode(create.error, 'event_limit') && (
        <Sheet title={t('events.limit.notSaved')} onClose={create.reset}>
          <LimitPrompt onLeave={create.reset} />
        </Sheet>
      )}
    </EventForm>
  );
}
