import { subscription, type Subscription } from '@buurtbaken/schemas/subscription';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { billing, type Price } from '@/services/billing';
import { eventKeys } from '@/services/event-cache';
import { updateUser } from '@/store/session';
import { showError } from '@/store/toast';

const subscriptionKeys = { offer: ['subscription', 'offer'] } as const;

/** The price, or null where subscriptions are not on sale. */
export function useSubscriptionOffer(): UseQueryResult<Price | null> {
  return useQuery({
    queryKey: subscriptionKeys.offer,
    async queryFn({ signal }) {
      const { onSale } = await api.get('/subscription', subscription, { signal });
      return onSale ? billing.getPrice() : null;
    },
  });
}

export type BillingAction = 'buy' | 'restore' | 'cancel';

export function useBilling(): UseMutationResult<Subscription, Error, BillingAction> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => billing[action](),
    onSuccess({ isSubscriber, expiresAt }) {
      updateUser({ isSubscriber, subscriptionExpiresAt: expiresAt });
      return queryClient.invalidateQueries({ queryKey: eventKeys.quota });
    },
    onError: showError,
  });
}
