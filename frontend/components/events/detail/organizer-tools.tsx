import type { EventDetail } from '@buurtbaken/schemas/events';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/card';
import { MenuRow, RowGroup, SwitchRow } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCancelEvent, useChangeEvent, useSkipDate } from '@/hooks/use-event-changes';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { statusAt } from '@/lib/events/status';
import { askConfirmation } from '@/store/confirmation';
import { showError, showToast } from '@/store/toast';

export function OrganizerTools({ event }: { event: EventDetail }): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { attempt } = useWriteGuard();
  const change = useChangeEvent(event.id);
  const skip = useSkipDate(event.id);
  const cancel = useCancelEvent(event.id);

  const isSeries = event.repeat !== null;
  const isUpcoming = statusAt(event, now) === 'upcoming';
  const hasEnded = new Date(event.endsAt) <= now;
  const hasDatesToCome =
    isUpcoming ||
    (event.moderation === 'under_review' && !hasEnded) ||
    event.otherDates.some((date) => statusAt(date, now) === 'upcoming');
  const cancelLabel = t(isSeries ? 'events.manage.cancelSeries' : 'events.manage.cancel');
  const announcing = (text: string) => ({ onSuccess: () => showToast(text), onError: showError });
  const confirm = (title: string, message: string, confirmLabel: string): Promise<boolean> =>
    askConfirmation({
      title,
      message,
      confirmLabel,
      cancelLabel: t('events.manage.keep'),
      destructive: true,
    });

  async function skipDate(): Promise<void> {
    const title = t('events.manage.skipTitle', { date: format.date(event.startsAt, 'plain') });
    if (await confirm(title, t('events.manage.skipMessage'), t('events.manage.skip'))) {
      skip.mutate(true, announcing(t('events.manage.skipped')));
    }
  }

  async function cancelEvent(): Promise<void> {
    if (await confirm(`${cancelLabel}?`, t('events.manage.cancelMessage'), cancelLabel)) {
      cancel.mutate(undefined, announcing(t('events.manage.cancelled')));
    }
  }

  return (
    <Section title={t('events.manage.title')}>
      <RowGroup>
        {(isUpcoming || event.isPublic) && (
          <SwitchRow
            icon="globe"
            label={t('events.form.isPublic')}
            hint={t('events.form.isPublicHint')}
            value={change.isPending ? !event.isPublic : event.isPublic}
            onChange={(isPublic) =>
              change.isPending || change.mutate({ isPublic }, { onError: showError })
            }
          />
        )}
        <MenuRow
          icon="copy"
          label={t('events.manage.duplicate')}
          hint={t('events.manage.duplicateHint')}
          onPress={() => attempt(() => navigation.navigate('NewEvent', { copyOf: event.id }))}
        />
        {isSeries && isUpcoming && (
          <MenuRow
            icon={CalendarOff}
            tone="warning"
            trailing={null}
            label={t('events.manage.skip')}
            disabled={skip.isPending}
            onPress={() => void skipDate()}
          />
        )}
        {event.skipped && !hasEnded && (
          <MenuRow
            icon="rotate-ccw"
            tone="success"
            trailing={null}
            label={t('events.manage.restore')}
            disabled={skip.isPending}
            onPress={() => skip.mutate(false, announcing(t('events.manage.restored')))}
          />
        )}
        {hasDatesToCome && (
          <MenuRow
            icon="x-circle"
            tone="danger"
            trailing={null}
            label={cancelLabel}
            disabled={cancel.isPending}
            onPress={() => void cancelEvent()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
