import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { QueryView, Skeleton } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMyEvents } from '@/hooks/use-events';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { EventCard } from './event-card';

const SHOWN = 3;

/** The profile's part on events: the first that the user organises, and the way to the rest. */
export function MyEvents(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useMyEvents('organizing');
  const events = itemsOf(query.data).slice(0, SHOWN);
  return (
    <Section
      title={t('events.mine.title')}
      action={
        <Button
          variant="ghost"
          size="small"
          label={t('events.mine.showAll')}
          onPress={() => navigation.navigate('MyEvents', { view: 'organizing' })}
        />
      }
    >
      <QueryView query={query} loading={<Skeleton cards={1} />}>
        {() =>
          events.length > 0 ? (
            events.map((event) => <EventCard key={event.id} event={event} />)
          ) : (
            <Card>
              <Text>{t('events.mine.empty.organizing')}</Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
