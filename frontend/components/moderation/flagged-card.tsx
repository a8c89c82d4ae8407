import type { FlaggedVersion, QueueItem, TargetType } from '@buurtbaken/schemas/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTEXT_ICONS } from '@/components/chat/context-icons';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { Card } from '@/components/ui/card';
import { Icon, type IconSource } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PersonName } from '@/components/ui/person-name';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { ModerationPill } from './moderation-pill';

const TARGET_ICONS: Record<TargetType, IconSource> = {
  ...CONTEXT_ICONS,
  event: 'calendar',
  message: 'message-circle',
};

function Version({
  version: { title, text, photos, flags },
}: {
  version: FlaggedVersion;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <View className="gap-3">
      <View className="gap-1.5 rounded-xl bg-subtle p-3.5">
        {title ? <Text variant="subheading">{title}</Text> : null}
        {text ? (
          <Text selectable tone="foreground">
            {text}
          </Text>
        ) : null}
        {photos.length > 0 && <PhotoGallery photos={photos} label={title ?? ''} />}
      </View>
      {flags.map(({ id, reason, reporter, createdAt }) => (
        <View key={id} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon icon="flag" size={16} tone="danger" />
          </View>
          <View className="flex-1">
            {reason ? (
              <Text tone="foreground" className="text-sm">
                {reason}
              </Text>
            ) : null}
            <Text variant="meta">
              {`${reporter?.displayName ?? t('common.formerResident')} · ${format.relative(createdAt)}`}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

interface FlaggedCardProps {
  item: Pick<QueueItem, 'targetType' | 'author' | 'state' | 'versions'>;
  /** What the moderator can do about it. */
  children: ReactNode;
}

/** Content as it was flagged, with its author and its flags. */
export function FlaggedCard({ item, children }: FlaggedCardProps): ReactNode {
  const t = useT();
  const count = item.versions.flatMap(({ flags }) => flags).length;
  return (
    <Card role="group" aria-label={item.versions[0]?.title ?? t('moderation.targets.message')}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={TARGET_ICONS[item.targetType]} />
        <View className="flex-1 gap-1">
          {item.author || item.targetType !== 'event' ? (
            <PersonName person={item.author} variant="subheading" />
          ) : null}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <ModerationPill state={item.state} />
            <Text variant="meta">
              {`${t(`moderation.targets.${item.targetType}`)} · ${t('moderation.flagCount', { count })}`}
            </Text>
          </View>
        </View>
      </View>
      {item.versions.map((version) => (
        <Version key={version.id} version={version} />
      ))}
      {children}
    </Card>
  );
}
