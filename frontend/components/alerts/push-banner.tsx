import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Tap } from '@/components/ui/tap';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { categoryLook } from '@/lib/report-looks';
import type { PushMessage } from '@/services/push-service';
import { usePushBanner } from '@/store/push-banner';

const SHOWN_MS = 10_000;
const hide = (): void => usePushBanner.setState({ message: null });

export function PushBanner({ onOpen }: { onOpen(message: PushMessage): void }): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const { message } = usePushBanner();

  useEffect(() => {
    const timer = message && setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [message]);

  if (!message) return null;
  return (
    <View
      role="alert"
      className="absolute w-full max-w-md self-center px-2"
      style={{ top: insets.top + 6 }}
    >
      <View className="flex-row items-center rounded-2xl border border-primary/40 bg-card pr-1 shadow-xl shadow-scrim/30">
        <Tap
          className="flex-1 flex-row items-center gap-3 rounded-2xl p-3"
          onPress={() => {
            hide();
            onOpen(message);
          }}
        >
          <IconTile solid icon="bell" {...(message.category && categoryLook(message.category))} />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {message.title}
            </Text>
            <Text numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE} className="text-sm">
              {message.body}
            </Text>
          </View>
        </Tap>
        <IconButton icon="x" tone="muted" label={t('alerts.dismiss')} onPress={hide} />
      </View>
    </View>
  );
}
