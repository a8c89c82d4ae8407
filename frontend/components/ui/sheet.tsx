import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/hooks/use-t';
import { FeedbackLayer } from './feedback-layer';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered: at the bottom of a phone, in the middle of a wide screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end sm:justify-center sm:pb-6">
      <View
        className="w-full max-w-lg shrink rounded-t-3xl border border-b-0 border-border bg-card sm:rounded-3xl sm:border-b"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pl-5 pr-2 pt-3">
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-3 px-5 pb-5 pt-2"
        >
          {children}
        </ScrollView>
      </View>
      <FeedbackLayer />
    </Overlay>
  );
}
