import { useMe } from './use-me';
import { useNow } from './use-now';

/** Also false once the subscription has run out while the app stayed open or offline. */
export function useIsSubscriber(): boolean {
  const { isSubscriber, subscriptionExpiresAt } = useMe();
  const now = useNow();
  return isSubscriber && (subscriptionExpiresAt === null || new Date(subscriptionExpiresAt) > now);
}
