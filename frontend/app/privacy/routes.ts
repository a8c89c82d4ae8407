import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const privacy: Feature = {
  screens: {
    MyData: {
      path: 'my-data',
      screen: lazyScreen(() => import('./my-data-screen').then((module) => module.MyDataScreen)),
    },
  },
};
