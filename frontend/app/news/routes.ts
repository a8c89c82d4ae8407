import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const news: Feature = {
  tabs: { News: lazyScreen(() => import('./news-screen').then((module) => module.NewsScreen)) },
};
