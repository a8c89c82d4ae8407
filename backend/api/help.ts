import type { Routes } from './route.ts';

export const helpRoutes: Routes = () => {};
