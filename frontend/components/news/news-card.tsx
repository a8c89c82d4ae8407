import type { NewsItem } from '@buurtbaken/schemas/news';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/list-card';
import { Picture } from '@/components/ui/picture';
import { Pill } from '@/components/ui/pill';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { openInAppBrowser } from '@/services/browser';
import { showError } from '@/store/toast';

const NEWS_LOOKS = {
  local: { icon: 'file-text', tone: 'teal' },
  police: { icon: 'shield', tone: 'primary' },
} as const;

export function NewsCard({ item }: { item: NewsItem }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <ListCard
      role="link"
      title={item.title}
      {...NEWS_LOOKS[item.kind]}
      leading={
        item.imageUrl ? <Picture url={item.imageUrl} className="h-20 w-20 rounded-xl" /> : undefined
      }
      text={item.source}
      pills={item.isSample && <Pill label={t('news.sample')} />}
      meta={format.relative(item.publishedAt)}
      onPress={() => openInAppBrowser(item.url).catch(showError)}
    />
  );
}
