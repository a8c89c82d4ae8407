import type { HelpPost } from '@buurtbaken/schemas/help';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/frame/screen';
import { DeleteHelpButton } from '@/components/help/delete-help-button';
import { HelpActions } from '@/components/help/help-actions';
import { HELP_CATEGORY_LOOKS } from '@/components/help/help-looks';
import { HelpStatusPill } from '@/components/help/help-status-pill';
import { FlagButton } from '@/components/moderation/flag-button';
import { ModerationNotice } from '@/components/moderation/moderation-notice';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHelpPost } from '@/hooks/use-help-posts';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';

function HelpDetail({ post }: { post: HelpPost }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <ModerationNotice state={post.moderation} />
      <Card>
        <View className="flex-row flex-wrap items-center gap-3">
          <IconTile {...HELP_CATEGORY_LOOKS[post.category]} />
          <Text variant="label" className="grow">
            {t(`help.category.${post.category}`)}
          </Text>
          <View>
            <HelpStatusPill post={post} />
          </View>
        </View>
        <Text variant="heading" selectable>
          {post.title}
        </Text>
        {post.description ? <Text selectable>{post.description}</Text> : null}
        {post.needBy && (
          <View className="flex-row items-center gap-2 border-t border-border pt-3">
            <Icon icon="calendar" size={18} tone="muted" />
            <Text variant="label" className="flex-1">
              {`${t(`help.needBy.${post.type}`)} ${format.date(post.needBy, 'long')}`}
            </Text>
          </View>
        )}
      </Card>
      <Card className="flex-row items-center">
        <Avatar person={post.author} />
        <View className="flex-1">
          <PersonName person={post.author} />
          <Text variant="caption">
            {[post.neighborhoodName, format.relative(post.createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Card>
      {!post.isMine && post.moderation === 'visible' && (
        <FlagButton targetType="help" targetId={post.id} />
      )}
    </>
  );
}

export function HelpDetailScreen({ route }: ScreenProps<'HelpDetail'>): ReactNode {
  const t = useT();
  const query = useHelpPost(route.params.id);
  const post = query.data;
  return (
    <Screen
      title={t(post ? `help.heading.${post.type}` : 'tabs.Help')}
      actions={post?.isMine && <DeleteHelpButton id={post.id} />}
      onRefresh={query.refetch}
      footer={post?.status === 'open' && post.author && <HelpActions post={post} />}
    >
      <QueryView query={query}>{(loaded) => <HelpDetail post={loaded} />}</QueryView>
    </Screen>
  );
}
