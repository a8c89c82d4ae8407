import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const moderation: Feature = {
  screens: {
    Moderation: {
      path: 'moderation',
      screen: lazyScreen(() => import('./moderation-screen').then((m) => m.ModerationScreen)),
    },
  },
};
