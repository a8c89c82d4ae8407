import type { Routes } from './route.ts';

export const newsRoutes: Routes = () => {};
