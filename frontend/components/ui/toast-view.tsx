import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { hideToast, useToast, type Toast } from '@/store/toast';
import { AboveKeyboard } from './above-keyboard';
import { Icon } from './icon';
import { STATUS_ICONS } from './notice';
import { Text } from './text';

const SHOWN_MS = { success: 4000, warning: 7000, danger: 7000 };
const READING_MS_PER_CHARACTER = 100;
/** Above the tab bar and its "+", or a screen's footer. */
const CLEARANCE = 148;

function Message({ text, tone }: Toast): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <View
      accessible
      role="alert"
      className="mx-4 mt-auto flex-row items-center gap-3 self-center rounded-2xl bg-foreground px-4 py-3 shadow-lg shadow-scrim/30"
      style={{ marginBottom: insets.bottom + CLEARANCE }}
    >
      <Icon icon={STATUS_ICONS[tone]} tone="onPrimary" />
      <Text tone="onPrimary" className="max-w-md shrink font-semibold text-sm">
        {text}
      </Text>
    </View>
  );
}

/** Never takes a tap, so that it is in no one's way. */
export function ToastView(): ReactNode {
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return undefined;
    const readingMs = toast.text.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(hideToast, Math.max(SHOWN_MS[toast.tone], readingMs));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // There without a toast too, since it learns of the keyboard only as that opens.
    <View className="pointer-events-none absolute inset-0">
      <AboveKeyboard>{toast && <Message {...toast} />}</AboveKeyboard>
    </View>
  );
}
