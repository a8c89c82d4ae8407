import type { Conversation } from '@buurtbaken/schemas/chat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { CONTEXT_ICONS } from './context-icons';

/** The report or help post that the conversation is about. */
export function ContextHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { contextType, contextId: id, contextTitle } = conversation;
  const isGone = contextTitle === null;

  return (
    <View className={cn(CARD_CLASSES, 'px-3')}>
      <MenuRow
        icon={CONTEXT_ICONS[contextType]}
        tone={isGone ? 'neutral' : 'primary'}
        label={contextTitle ?? t(`chat.gone.${contextType}`)}
        hint={isGone ? undefined : t(`chat.about.${contextType}`)}
        trailing={isGone ? null : undefined}
        disabled={isGone}
        onPress={() =>
          navigation.navigate(contextType === 'report' ? 'ReportDetail' : 'HelpDetail', { id })
        }
      />
    </View>
  );
}
