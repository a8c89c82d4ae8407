import type { ModerationState } from '@buurtbaken/schemas/common';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useT } from '@/hooks/use-t';

/** Tells an author, or a moderator, that others cannot see this post. */
export function ModerationNotice({ state }: { state: ModerationState }): ReactNode {
  const t = useT();
  if (state === 'visible') return null;
  return (
    <Notice
      tone={state === 'hidden' ? 'danger' : 'warning'}
      icon="eye-off"
      title={t(`moderation.notice.${state}.title`)}
      text={t(`moderation.notice.${state}.text`)}
    />
  );
}
