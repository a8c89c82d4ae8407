import { feedback, type Feedback, type NewFeedback } from '@buurtbaken/schemas/feedback';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';

export function useSendFeedback(): UseMutationResult<Feedback, Error, NewFeedback> {
  return useMutation({ mutationFn: (input) => api.post('/feedback', feedback, input) });
}
