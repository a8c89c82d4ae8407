import { ApiError } from '@/lib/api-error';
import { useIsOnline } from '@/store/connectivity';
import { showError } from '@/store/toast';
import { useSuspendedUntil } from './use-me';

interface WriteGuard {
  /** False while offline or suspended: the button should look disabled. */
  canWrite: boolean;
  /** Runs the action, or says why it is not possible now. */
  attempt(action: () => void): void;
}

export function useWriteGuard(): WriteGuard {
  const isOnline = useIsOnline();
  const retryAt = useSuspendedUntil();
  return {
    canWrite: isOnline && !retryAt,
    attempt(action) {
      if (!isOnline) showError(new ApiError('offline'));
      else if (retryAt) showError(new ApiError('suspended', { retryAt }));
      else action();
    },
  };
}
