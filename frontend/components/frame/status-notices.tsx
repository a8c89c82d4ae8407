import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useSuspendedUntil } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { ApiError } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { checkConnection } from '@/services/connectivity';
import { useIsOnline } from '@/store/connectivity';

/** The offline banner and the read-only notice, which every screen has. */
export function StatusNotices(): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  const retryAt = useSuspendedUntil();
  if (isOnline && !retryAt) return null;
  return (
    <View className="w-full max-w-readable gap-2 self-center px-3 pt-2">
      {!isOnline && (
        <Notice
          pinned
          tone="warning"
          icon="wifi-off"
          title={t('common.offline')}
          action={{ label: t('common.retryShort'), onPress: checkConnection }}
        />
      )}
      {retryAt && (
        <Notice
          pinned
          tone="warning"
          icon="lock"
          text={errorText(new ApiError('suspended', { retryAt }))}
        />
      )}
    </View>
  );
}
