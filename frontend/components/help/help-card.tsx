import type { HelpPost } from '@buurtbaken/schemas/help';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/list-card';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { HELP_CATEGORY_LOOKS } from './help-looks';
import { HelpStatusPill } from './help-status-pill';

export function HelpCard({ post }: { post: HelpPost }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { icon, tone } = HELP_CATEGORY_LOOKS[post.category];
  const isOpen = post.status === 'open';
  return (
    <ListCard
      icon={icon}
      tone={isOpen ? tone : 'neutral'}
      title={post.title}
      text={post.description}
      pills={<HelpStatusPill post={post} />}
      meta={[
        t(`help.type.${post.type}`),
        isOpen && post.needBy
          ? t('help.until', { day: format.date(post.needBy) })
          : format.relative(post.createdAt),
      ]}
      onPress={() => navigation.navigate('HelpDetail', { id: post.id })}
    />
  );
}
