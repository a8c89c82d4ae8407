import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';
import { HelpListener } from '@/components/help/help-listener';

export const help: Feature = {
  tabs: { Help: lazyScreen(() => import('./help-screen').then((m) => m.HelpScreen)) },
  screens: {
    NewHelpPost: {
      path: 'help/new',
      screen: lazyScreen(() => import('./new-help-post-screen').then((m) => m.NewHelpPostScreen)),
    },
    HelpDetail: {
      path: 'help/:id',
      screen: lazyScreen(() => import('./help-detail-screen').then((m) => m.HelpDetailScreen)),
    },
  },
  Listener: HelpListener,
};
