import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const account: Feature = {
  screens: {
    Profile: {
      path: 'profile',
      screen: lazyScreen(() => import('./profile-screen').then((module) => module.ProfileScreen)),
    },
    ChangeHome: {
      path: 'profile/home',
      screen: lazyScreen(() =>
        import('./change-home-screen').then((module) => module.ChangeHomeScreen),
      ),
    },
    About: {
      path: 'about',
      screen: lazyScreen(() => import('./about-screen').then((module) => module.AboutScreen)),
    },
  },
};
