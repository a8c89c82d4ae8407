import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { PastDecisions } from '@/components/moderation/past-decisions';
import { Queue } from '@/components/moderation/queue';
import { Segmented } from '@/components/ui/segmented';
import { useT } from '@/hooks/use-t';

const LISTS = ['waiting', 'decided'] as const;

export function ModerationScreen(): ReactNode {
  const t = useT();
  const [list, setList] = useState<(typeof LISTS)[number]>('waiting');
  return (
    <Screen title={t('moderation.title')} scroll={false}>
      <Segmented
        label={t('moderation.whichList')}
        options={LISTS.map((value) => ({ value, label: t(`moderation.lists.${value}`) }))}
        value={list}
        onChange={setList}
        className="mx-3 mt-2.5"
      />
      {list === 'waiting' ? <Queue /> : <PastDecisions />}
    </Screen>
  );
}
