import type { EventCategory, MyEventsView } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEventQuota, useMyEvents } from '@/hooks/use-events';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { ArtCard } from './art-card';
import { EventCard } from './event-card';
import { QuotaMeter } from './quota-meter';

const SCENES: Record<MyEventsView, EventCategory> = {
  going: 'children',
  organizing: 'market',
  past: 'meeting',
};

function OrganizeButton(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { canWrite, attempt } = useWriteGuard();
  return (
    <Button
      icon="plus"
      label={t('events.empty.organize')}
      dimmed={!canWrite}
      onPress={() => attempt(() => navigation.navigate('NewEvent'))}
    />
  );
}

function Quota(): ReactNode {
  const { data } = useEventQuota();
  return data ? <QuotaMeter {...data} /> : null;
}

export function MyEventList({
  view,
  header,
}: {
  view: MyEventsView;
  header: ReactNode;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useMyEvents(view);
  const events = itemsOf(query.data);
  const isOrganizing = view === 'organizing';
  return (
    <PagedList
      query={query}
      items={events}
      keyOf={({ id }) => id}
      renderItem={(event) => <EventCard event={event} />}
      header={isOrganizing ? <Quota /> : header}
      footer={isOrganizing && events.length > 0 && <OrganizeButton />}
      empty={
        <ArtCard
          scene={SCENES[view]}
          title={t(`events.mine.empty.${view}`)}
          text={t(`events.mine.hint.${view}`)}
        >
          {isOrganizing ? (
            <OrganizeButton />
          ) : (
            <Button
              icon="compass"
              label={t('events.mine.discover')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
            />
          )}
        </ArtCard>
      }
    />
  );
}
