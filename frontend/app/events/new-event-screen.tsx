import type { EventQuota } from '@buurtbaken/schemas/events';
import { useState, type ReactNode } from 'react';
import { LimitPrompt } from '@/components/events/form/limit-prompt';
import { NewEventForm } from '@/components/events/form/new-event-form';
import { WithEvent } from '@/components/events/form/with-event';
import { QuotaMeter } from '@/components/events/quota-meter';
import { Screen } from '@/components/frame/screen';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { useEvent, useEventQuota } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { blankValues, copyValuesOf } from '@/lib/events/form';
import type { ScreenProps } from '@/lib/routes';
import { useEventDraft, type EventDraft } from '@/store/events';

const keepDraft = (draft: EventDraft | null): void => void useEventDraft.setState({ draft });

function DraftForm({ quota }: { quota: EventQuota }): ReactNode {
  const t = useT();
  const now = useNow();
  const [restored, setRestored] = useState(() => useEventDraft.getState().draft);
  // The reply to an earlier attempt may have been lost.
  const published = useEvent(restored?.id ?? '', { enabled: restored?.wasSent === true }).data;

  function startOver(): void {
    keepDraft(null);
    setRestored(null);
  }

  return (
    <NewEventForm
      key={restored?.id}
      initial={restored ?? { values: blankValues(now) }}
      quota={quota}
      onDraftChange={keepDraft}
      notice={
        restored && (
          <Notice
            icon="edit-3"
            text={t(published ? 'events.form.publishedAfterAll' : 'reportForm.restored')}
            action={{ label: t('reportForm.startOver'), onPress: startOver }}
          />
        )
      }
    />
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
  if (!copyOf) return <DraftForm quota={quota} />;
  return (
    <WithEvent id={copyOf} title={title}>
      {(event) => <NewEventForm initial={{ values: copyValuesOf(event, now) }} quota={quota} />}
    </WithEvent>
  );
}
