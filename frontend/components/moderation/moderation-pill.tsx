import type { QueueItem } from '@buurtbaken/schemas/moderation';
import type { ReactNode } from 'react';
import type { IconSource } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { useT } from '@/hooks/use-t';
import type { Tone } from '@/lib/theme';

const LOOKS: Record<QueueItem['state'], { icon: IconSource; tone: Tone }> = {
  visible: { icon: 'eye', tone: 'success' },
  under_review: { icon: 'eye-off', tone: 'warning' },
  hidden: { icon: 'eye-off', tone: 'danger' },
  deleted: { icon: 'trash-2', tone: 'neutral' },
};

export function ModerationPill({ state }: Pick<QueueItem, 'state'>): ReactNode {
  const t = useT();
  return <Pill {...LOOKS[state]} label={t(`moderation.state.${state}`)} />;
}
