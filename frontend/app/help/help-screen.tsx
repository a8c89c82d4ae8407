import { helpType } from '@buurtbaken/schemas/help';
import type { ReactNode } from 'react';
import { AdSlot } from '@/components/ads/ad-slot';
import { TabScreen } from '@/components/frame/tab-header';
import { HelpCard } from '@/components/help/help-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab } from '@/components/ui/fab';
import { PagedList } from '@/components/ui/paged-list';
import { Segmented } from '@/components/ui/segmented';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHelpPosts } from '@/hooks/use-help-posts';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { useHelpSegment } from '@/store/help';

export function HelpScreen(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { attempt } = useWriteGuard();
  const { type } = useHelpSegment();
  const query = useHelpPosts(type);
  const posts = itemsOf(query.data);
  const count = posts.filter(({ status }) => status === 'open').length;
  const openForm = (): void => navigation.navigate('NewHelpPost');

  return (
    <TabScreen
      title={t('tabs.Help')}
      count={
        count > 0
          ? t('help.openCount', { total: query.hasNextPage ? `${count}+` : count })
          : undefined
      }
    >
      <Segmented
        label={t('help.typeLabel')}
        options={helpType.options.map((value) => ({ value, label: t(`help.segment.${value}`) }))}
        value={type}
        onChange={(value) => useHelpSegment.setState({ type: value })}
        className="mx-3 mt-2.5"
      />
      <PagedList
        key={type}
        query={query}
        items={posts}
        keyOf={({ id }) => id}
        renderItem={(post) => <HelpCard post={post} />}
        header={<AdSlot kind="banner" />}
        empty={
          <EmptyState
            icon="heart"
            text={t(`help.empty.${type}`)}
            action={{ label: t(`help.start.${type}`), onPress: () => attempt(openForm) }}
          />
        }
      />
      <Fab label={t('help.new')} onPress={openForm} />
    </TabScreen>
  );
}
