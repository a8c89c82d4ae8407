import type { Routes } from './route.ts';

export const gameRoutes: Routes = () => {};
