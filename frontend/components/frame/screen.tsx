import { use, useEffect, type ComponentRef, type ReactNode, type Ref } from 'react';
import { BackHandler, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/ui/above-keyboard';
import { IconButton } from '@/components/ui/icon-button';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useReturnFocus } from '@/hooks/use-return-focus';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { KEYBOARD_SCROLLING } from '@/lib/keyboard-scrolling';
import { StackContext } from './stack-context';
import { StatusNotices } from './status-notices';

const COLUMN = 'w-full max-w-readable self-center';

interface ScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  /** Lets a phone refresh by pulling down. */
  onRefresh?(): unknown;
  /** In place of going back a screen. */
  onBack?(): void;
  className?: string;
  children?: ReactNode;
}

/** The frame of every screen that is not a tab. */
export function Screen({
  title,
  actions,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  onBack,
  className,
  children,
}: ScreenProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const navigation = use(StackContext);
  const goBack = onBack ?? navigation?.goBack;
  const pull = usePullToRefresh(onRefresh);
  useReturnFocus();

  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation?.isFocused() === false) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);

  return (
    <AboveKeyboard>
      <View className="flex-1 bg-background">
        <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
          <View
            className={cn(
              COLUMN,
              'min-h-14 flex-row items-center gap-1 py-1 pr-2',
              goBack ? 'pl-1.5' : 'pl-4',
            )}
          >
            {goBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
            <Text
              variant="heading"
              aria-level={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            {actions}
          </View>
        </View>
        <StatusNotices />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            {...KEYBOARD_SCROLLING}
            refreshControl={
              onRefresh && process.env.EXPO_OS !== 'web' ? <RefreshControl {...pull} /> : undefined
            }
            className="flex-1"
          >
            <View className={cn(COLUMN, 'gap-4 p-4 pb-8', className)}>{children}</View>
          </ScrollView>
        ) : (
          <View className={cn(COLUMN, 'flex-1', className)}>{children}</View>
        )}
        <View
          className={footer ? 'border-t border-border bg-card' : undefined}
          style={{ paddingBottom: insets.bottom }}
        >
          {footer ? <View className={cn(COLUMN, 'gap-2 px-4 py-3')}>{footer}</View> : null}
        </View>
      </View>
    </AboveKeyboard>
  );
}
