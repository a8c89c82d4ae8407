import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useT } from '@/hooks/use-t';
import { useConfirmation } from '@/store/confirmation';
import { Button } from './button';
import { Card } from './card';
import { Overlay } from './overlay';
import { Text } from './text';

/** Shows the question of `askConfirmation`. */
export function ConfirmDialog(): ReactNode {
  const t = useT();
  const { question } = useConfirmation();
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Overlay label={question.title} onClose={decline} className="justify-center px-5 pb-12">
      <Card className="w-full max-w-sm shrink rounded-3xl p-0">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-2 p-5"
        >
          <Text variant="heading">{question.title}</Text>
          {question.message ? <Text>{question.message}</Text> : null}
          {/* The safe answer comes first, so that it is the one that gets the focus. */}
          <View className="flex-col-reverse gap-2 pt-3">
            <Button
              variant="outline"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={decline}
            />
            <Button
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
          </View>
        </ScrollView>
      </Card>
    </Overlay>
  );
}
