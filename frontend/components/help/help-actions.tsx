import type { HelpEnding, HelpPost } from '@buurtbaken/schemas/help';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MessageButton } from '@/components/chat/message-button';
import { Button } from '@/components/ui/button';
import { useEndHelpPost } from '@/hooks/use-help-posts';
import { useT } from '@/hooks/use-t';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { hasCode } from '@/lib/api-error';
import { forgetHelpPost } from '@/services/help-cache';
import { askConfirmation } from '@/store/confirmation';

function OwnerActions({ post }: { post: HelpPost }): ReactNode {
  const t = useT();
  const end = useEndHelpPost(post.id);
  const { canWrite, attempt } = useWriteGuard();

  async function confirm(status: HelpEnding): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`help.confirmEnd.${status}`),
      message: t('help.confirmEnd.text'),
      confirmLabel: t(`help.end.${status}`),
    });
    if (isConfirmed) end.mutate(status);
  }

  const buttonFor = (status: HelpEnding) => ({
    label: t(`help.end.${status}`),
    dimmed: !canWrite,
    loading: end.isPending && end.variables === status,
    className: 'grow',
    onPress: () => attempt(() => void confirm(status)),
  });

  return (
    <>
      <Button variant="outline" {...buttonFor('closed')} />
      <Button icon="check" {...buttonFor('fulfilled')} />
    </>
  );
}

function NeighborActions({ post }: { post: HelpPost }): ReactNode {
  const t = useT();
  const context = {
    contextType: 'help',
    contextId: post.id,
    className: 'grow',
    onError(error: Error): void {
      if (hasCode(error, 'help_closed', 'not_found')) forgetHelpPost(post);
    },
  } as const;
  return (
    <>
      <MessageButton {...context} label={t('help.message')} />
      <MessageButton
        {...context}
        variant="primary"
        icon="heart"
        label={t(`help.answer.${post.type}`)}
        opener={t(`help.opener.${post.type}`)}
      />
    </>
  );
}

/** What can be done with an open post. */
export function HelpActions({ post }: { post: HelpPost }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {post.isMine ? <OwnerActions post={post} /> : <NeighborActions post={post} />}
    </View>
  );
}
