import { newsCoverageOf, type Province } from '@buurtbaken/schemas/neighborhoods';
import { newsKind, type NewsKind } from '@buurtbaken/schemas/news';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import { TabScreen } from '@/components/frame/tab-header';
import { NewsCard } from '@/components/news/news-card';
import { ProvincePicker } from '@/components/news/province-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Segmented } from '@/components/ui/segmented';
import { useMe } from '@/hooks/use-me';
import { useNews } from '@/hooks/use-news';
import { itemsOf } from '@/hooks/use-paged-query';
import { useT } from '@/hooks/use-t';

export function NewsScreen(): ReactNode {
  const t = useT();
  const home = useMe().neighborhood.province;
  const [chosen, setChosen] = useState<Province>();
  const [kind, setKind] = useState<NewsKind | 'all'>('all');
  const province = chosen ?? home;
  const news = useNews(province, kind === 'all' ? undefined : kind);

  return (
    <TabScreen title={t('tabs.News')} place={province}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-3 pt-2">
        <Segmented
          label={t('news.kind')}
          options={[
            { value: 'all', label: t('common.all') },
            ...newsKind.options.map((value) => ({ value, label: t(`news.${value}`) })),
          ]}
          value={kind}
          onChange={setKind}
          className="max-w-full grow"
        />
        <ProvincePicker
          value={province}
          onChange={(next) => setChosen(next === home ? undefined : next)}
        />
      </View>
      <PagedList
        key={`${province} ${kind}`}
        query={news}
        items={itemsOf(news.data)}
        keyOf={({ id }) => id}
        renderItem={(item) => <NewsCard item={item} />}
        header={
          <>
            {newsCoverageOf(province) === 'partial' && <Notice text={t('news.partial')} />}
            <AdSlot kind="banner" />
          </>
        }
        empty={<EmptyState icon="file-text" text={t('news.empty')} hint={t('news.emptyHint')} />}
      />
    </TabScreen>
  );
}
