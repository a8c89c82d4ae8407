import type { EventSummary } from '@buurtbaken/schemas/events';
import type { Photo } from '@buurtbaken/schemas/photos';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useWithAttendance } from '@/hooks/use-attendance';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CATEGORY_LOOKS } from '../category-looks';
import { EventCover } from '../event-cover';
import { EventStatusPills } from '../event-status';

/** A longer title would push the date off the first screen. */
const LONGEST_LARGE_TITLE = 32;

export function EventHero({
  event,
  image,
}: {
  event: EventSummary;
  image?: Photo | null;
}): ReactNode {
  const t = useT();
  const attended = useWithAttendance(event);
  return (
    <View className="gap-3">
      {image ? (
        <PhotoGallery photos={[image]} label={event.title} />
      ) : (
        <EventCover
          event={event}
          className={cn(
            'w-full rounded-2xl',
            // The size of the photo that is on its way, so that nothing jumps.
            event.thumbnailUrl ? 'aspect-video' : 'aspect-[5/2] sm:aspect-[3/1]',
          )}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Pill
          {...CATEGORY_LOOKS[event.category]}
          label={t(`events.categories.${event.category}`)}
        />
        {event.scope === 'regional' && <Pill icon="compass" label={t('events.scopes.regional')} />}
        <EventStatusPills event={attended} />
      </View>
      <Text
        variant={event.title.length > LONGEST_LARGE_TITLE ? 'heading' : 'title'}
        selectable
        className="-mt-1"
      >
        {event.title}
      </Text>
    </View>
  );
}
