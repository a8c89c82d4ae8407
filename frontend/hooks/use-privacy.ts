import { deletionRequest, personalData, type DeletionRequest } from '@buurtbaken/schemas/privacy';
import { dayOf } from '@buurtbaken/schemas/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { forgetOpeningLink } from '@/services/opening-link';
import { saveTextFile } from '@/services/save-file';
import { endSession } from '@/services/session';
import { showError } from '@/store/toast';

export function useDownloadMyData(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const data = await api.get('/me/data', personalData);
      await saveTextFile({
        name: `buurtbaken-${dayOf(data.exportedAt)}.json`,
        text: JSON.stringify(data, null, 2),
        mimeType: 'application/json',
      });
    },
    onError: showError,
  });
}

/** `onRequested` runs once this device has been signed out, like all the user's others. */
export function useRequestDeletion(
  onRequested: (request: DeletionRequest) => void,
): UseMutationResult<DeletionRequest, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/deletion-requests', deletionRequest),
    async onSuccess(request) {
      await endSession();
      forgetOpeningLink();
      onRequested(request);
    },
    onError: showError,
  });
}
