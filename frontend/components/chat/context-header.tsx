import type { Conversation } from '@buurtbaken/schemas/chat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Tap } from '@/components/ui/tap';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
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

  // One line of title: it stays above the messages, also with the keyboard open.
  return (
    <Tap
      disabled={isGone}
      onPress={() =>
        navigation.navigate(contextType === 'report' ? 'ReportDetail' : 'HelpDetail', { id })
      }
      className={cn(CARD_CLASSES, 'flex-row items-center gap-3 px-3 py-2')}
    >
      <IconTile icon={CONTEXT_ICONS[contextType]} tone={isGone ? 'neutral' : 'primary'} size={36} />
      <View className="flex-1">
        <Text
          variant={isGone ? 'caption' : 'label'}
          numberOfLines={isGone ? 2 : 1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {contextTitle ?? t(`chat.gone.${contextType}`)}
        </Text>
        {!isGone && (
          <Text variant="meta" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t(`chat.about.${contextType}`)}
          </Text>
        )}
      </View>
      {!isGone && <Icon icon="chevron-right" tone="muted" />}
    </Tap>
  );
}
