import { myEventsView } from '@buurtbaken/schemas/events';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { CalendarFeedSheet } from '@/components/events/calendar-feed-sheet';
import { MyEventList } from '@/components/events/my-event-list';
import { Screen } from '@/components/frame/screen';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';

export function MyEventsScreen({ route, navigation }: ScreenProps<'MyEvents'>): ReactNode {
  const t = useT();
  const view = myEventsView.catch('going').parse(route.params?.view);
  const [isFeedOpen, setIsFeedOpen] = useState(false);

  const feedRow = (
    <RowGroup>
      <MenuRow
        icon={CalendarSync}
        label={t('events.feed.title')}
        hint={t('events.feed.hint')}
        onPress={() => setIsFeedOpen(true)}
      />
    </RowGroup>
  );

  return (
    <Screen title={t('events.mine.title')} scroll={false}>
      <Segmented
        label={t('events.mine.title')}
        options={myEventsView.options.map((value) => ({
          value,
          label: t(`events.mine.views.${value}`),
        }))}
        value={view}
        onChange={(next) => navigation.setParams({ view: next })}
        className="mx-3 mt-3"
      />
      <MyEventList key={view} view={view} header={view === 'going' && feedRow} />
      {isFeedOpen && <CalendarFeedSheet onClose={() => setIsFeedOpen(false)} />}
    </Screen>
  );
}
