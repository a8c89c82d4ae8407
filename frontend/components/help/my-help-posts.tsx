import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryView } from '@/components/ui/query-view';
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
      <QueryView query={query}>
        {() =>
          posts.length === 0 ? (
            <EmptyState icon="heart" text={t('help.noneOfMine')} className="py-6" />
          ) : (
            posts.map((post) => <HelpCard key={post.id} post={post} />)
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </View>
  );
}
