import type { EventDetail } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Section } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { splitLinks } from '@/lib/events/links';
import { openInAppBrowser } from '@/services/browser';

function Description({ text }: { text: string }): ReactNode {
  return (
    <Text selectable className="border-b border-border pb-3">
      {splitLinks(text).map(({ text: part, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone="primary"
            className="underline"
            onPress={() => openInAppBrowser(url)}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

function Organizer({ event: { source, organizer } }: { event: EventDetail }): ReactNode {
  const t = useT();
  const website = source?.url;
  return (
    <View className="flex-row items-center gap-3">
      {source ? <IconTile icon="rss" size={40} /> : <Avatar person={organizer} size={40} />}
      <View className="flex-1">
        <Text variant="caption">
          {t(source ? 'events.detail.source' : 'events.detail.organizer')}
        </Text>
        {source ? <Text variant="label">{source.name}</Text> : <PersonName person={organizer} />}
      </View>
      {website ? (
        <IconButton
          icon="external-link"
          tone="primary"
          label={t('events.detail.website')}
          onPress={() => openInAppBrowser(website)}
        />
      ) : null}
    </View>
  );
}

/** The description, and who is behind the event. */
export function EventStory({ event }: { event: EventDetail }): ReactNode {
  const t = useT();
  return (
    <Section title={t('events.detail.about')}>
      <Card>
        {event.description ? <Description text={event.description} /> : null}
        <Organizer event={event} />
      </Card>
    </Section>
  );
}
