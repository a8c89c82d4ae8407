import { user, type User } from '@buurtbaken/schemas/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { updateUser } from '@/store/session';
import { showError, showToast } from '@/store/toast';
import { useT } from './use-t';

export function useCancelDeletion(): UseMutationResult<User, Error, void> {
  const t = useT();
  return useMutation({
    mutationFn: () => api.delete('/deletion-requests', user),
    onSuccess(me) {
      updateUser(me);
      showToast(t('privacy.offer.cancelled'));
    },
    onError: showError,
  });
}
