import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryView, Skeleton } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useMyHelpPosts } from '@/hooks/use-help-posts';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { HelpCard } from './help-card';

/** For the profile, which does the scrolling. */
export function MyHelpPosts(): ReactNode {
  const t = useT();
  const query = useMyHelpPosts();
  const posts = itemsOf(query.data);
  return (
    <View className="gap-2.5">
      <QueryView query={query} loading={<Skeleton cards={1} />}>
        {() =>
          posts.length === 0 ? (
            <Card>
              <Text>{t('help.noneOfMine')}</Text>
            </Card>
          ) : (
            posts.map((post) => <HelpCard key={post.id} post={post} />)
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </View>
  );
}
