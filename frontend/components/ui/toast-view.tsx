import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/store/toast';
import { Icon } from './icon';
import { STATUS_ICONS } from './notice';
import { Text } from './text';

const SHOWN_MS = { success: 4000, warning: 7000, danger: 7000 };
/** Above the tab bar and its "+", or a screen's footer. */
const CLEARANCE = 148;

/** Never takes a tap, so that it is in no one's way. */
export function ToastView(): ReactNode {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + CLEARANCE }}
    >
      <View
        accessible
        role="alert"
        className="max-w-full flex-row items-center gap-3 rounded-2xl bg-foreground px-4 py-3 shadow-lg shadow-scrim/30"
      >
        <Icon icon={STATUS_ICONS[toast.tone]} tone="onPrimary" />
        <Text tone="onPrimary" className="max-w-md shrink font-semibold text-sm">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
