import type { HelpPost } from '@buurtbaken/schemas/help';
import type { ReactNode } from 'react';
import { ModerationPill } from '@/components/moderation/moderation-pill';
import { Pill } from '@/components/ui/pill';
import { useT } from '@/hooks/use-t';

const LOOKS = {
  open: { icon: 'clock', tone: 'primary' },
  fulfilled: { icon: 'check-circle', tone: 'success' },
  closed: { icon: 'x-circle', tone: 'neutral' },
} as const;

export function HelpStatusPill({ post: { status, moderation } }: { post: HelpPost }): ReactNode {
  const t = useT();
  if (status === 'hidden') return <ModerationPill state={moderation} />;
  return <Pill {...LOOKS[status]} label={t(`help.status.${status}`)} />;
}
