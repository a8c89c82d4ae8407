import type { ReactNode } from 'react';
import { AttendanceBar } from '@/components/events/detail/attendance-bar';
import { EventFacts } from '@/components/events/detail/event-facts';
import { EventHero } from '@/components/events/detail/event-hero';
import { EventStory } from '@/components/events/detail/event-story';
import { OrganizerTools } from '@/components/events/detail/organizer-tools';
import { OtherDates } from '@/components/events/detail/other-dates';
import { Screen } from '@/components/frame/screen';
import { FlagButton } from '@/components/moderation/flag-button';
import { ModerationNotice } from '@/components/moderation/moderation-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView, Skeleton, StaleNotice } from '@/components/ui/query-view';
import { useEvent, useListedEvent } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/hooks/use-t';
import { statusAt } from '@/lib/events/status';
import type { ScreenProps } from '@/lib/routes';
import { shareLink } from '@/services/share';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>): ReactNode {
  const t = useT();
  const now = useNow();
  const { id } = route.params;
  const query = useEvent(id);
  const listed = useListedEvent(id);
  const detail = query.data;
  const event = detail ?? listed;

  return (
    <Screen
      key={id}
      title={t('events.detail.title')}
      onRefresh={query.refetch}
      actions={
        detail && (
          <>
            {detail.isMine && statusAt(detail, now) === 'upcoming' && (
              <IconButton
                icon="edit-2"
                label={t('common.edit')}
                onPress={() => navigation.navigate('EditEvent', { id })}
              />
            )}
            <IconButton
              icon="share-2"
              label={t('common.share')}
              onPress={() => shareLink(detail.shareUrl, detail.title)}
            />
          </>
        )
      }
      footer={event && statusAt(event, now) === 'upcoming' && <AttendanceBar event={event} />}
    >
      <StaleNotice query={query} />
      {detail && <ModerationNotice state={detail.moderation} />}
      {event?.status === 'cancelled' && (
        <Notice
          tone="danger"
          icon="x-circle"
          title={t(detail?.skipped ? 'events.detail.skipped' : 'events.detail.cancelled')}
        />
      )}
      {event && (
        <>
          <EventHero event={event} image={detail?.image} />
          <EventFacts event={event} repeat={detail?.repeat} />
        </>
      )}
      {detail ? (
        <>
          <OtherDates event={detail} onOpen={(other) => navigation.setParams({ id: other })} />
          <EventStory event={detail} />
          {detail.isMine ? (
            <OrganizerTools event={detail} />
          ) : (
            <FlagButton targetType="event" targetId={id} />
          )}
        </>
      ) : (
        <QueryView query={query} loading={<Skeleton cards={event ? 1 : 3} />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
