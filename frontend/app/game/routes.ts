import type { Feature } from '@/app/navigation/feature';
import { lazyScreen } from '@/app/navigation/lazy-screen';

export const game: Feature = {
  tabs: { Game: lazyScreen(() => import('./game-screen').then((module) => module.GameScreen)) },
};
