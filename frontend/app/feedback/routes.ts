import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const feedback: Feature = {
  screens: {
    Feedback: {
      path: 'feedback',
      screen: lazyScreen(() => import('./feedback-screen').then((module) => module.FeedbackScreen)),
    },
  },
};
