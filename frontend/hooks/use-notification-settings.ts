import {
  notificationSettings,
  type NotificationSettings,
  type NotificationSettingsChange,
} from '@buurtbaken/schemas/alerts';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { pushService } from '@/services/push';
import type { PushPermission } from '@/services/push-service';
import { showError } from '@/store/toast';

const PATH = '/me/notification-settings';
const notificationKeys = {
  settings: ['notifications', 'settings'],
  permission: ['notifications', 'permission'],
};

type SettingsQuery = Pick<UseQueryResult<NotificationSettings>, 'data' | 'error' | 'refetch'>;

/** Changes show at once, are sent one by one, and fall away when they are refused. */
export function useNotificationSettings(): SettingsQuery & {
  change(change: NotificationSettingsChange, onSettled?: () => void): void;
} {
  const queryClient = useQueryClient();
  const queryKey = notificationKeys.settings;
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(PATH, notificationSettings, { signal }),
  });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: PATH },
    mutationFn: (change: NotificationSettingsChange) =>
      api.patch(PATH, notificationSettings, change),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: (saved) => queryClient.setQueryData(queryKey, saved),
    onError: showError,
  });
  const unsaved = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as NotificationSettingsChange,
  });
  return {
    data: data && Object.assign({}, data, ...unsaved),
    error,
    refetch,
    change: (change, onSettled) => mutate(change, { onSettled }),
  };
}

export function usePushPermission(): { permission?: PushPermission; ask(): Promise<void> } {
  const { data: permission, refetch } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => pushService.permission(),
    meta: { persist: false },
  });
  return {
    permission,
    async ask() {
      await pushService.register();
      await refetch();
    },
  };
}
