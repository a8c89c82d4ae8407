import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const subscription: Feature = {
  screens: {
    Subscription: {
      path: 'subscription',
      screen: lazyScreen(() =>
        import('./subscription-screen').then((file) => file.SubscriptionScreen),
      ),
    },
  },
};
