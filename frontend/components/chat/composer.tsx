import { newMessage } from '@buurtbaken/schemas/chat';
import { fieldErrors } from '@buurtbaken/schemas/errors';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { ErrorLine, INPUT_CLASSES } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { useWriteGuard } from '@/hooks/use-write-guard';
import { cn } from '@/lib/cn';
import { fieldErrorText } from '@/lib/error-text';
import { newId } from '@/lib/uuid';
import { post } from '@/services/chat/outbox';
import { useChatDrafts, useOutbox } from '@/store/chat';

const IS_WEB = process.env.EXPO_OS === 'web';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { canWrite, attempt } = useWriteGuard();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useChatDrafts((drafts) => drafts[conversationId] ?? '');
  const setDraft = (text: string): void => useChatDrafts.setState({ [conversationId]: text });

  const { data: message, error } = newMessage.safeParse({ conversationId, text: draft });
  const problem = error && fieldErrors(error.issues).text;

  function send(): void {
    if (!message) return;
    attempt(() => {
      post(useOutbox, { ...message, id: newId() });
      setDraft('');
      // A browser gives the focus to the button, which is now disabled.
      if (IS_WEB) input.current?.focus();
    });
  }

  // In a browser, Enter sends and Shift+Enter starts a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {problem && problem.code !== 'required' && <ErrorLine text={fieldErrorText(problem)} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          ref={input}
          multiline
          // A phone grows the field by itself, and a browser through `field-sizing`.
          numberOfLines={IS_WEB ? 1 : undefined}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={IS_WEB ? sendOnEnter : undefined}
          aria-label={t('chat.field')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          className={cn(INPUT_CLASSES, 'max-h-36 min-w-0 flex-1 web:[field-sizing:content]')}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={!message}
          onPress={send}
          className={cn('mb-0.5', !canWrite && 'opacity-50')}
        />
      </View>
    </>
  );
}
