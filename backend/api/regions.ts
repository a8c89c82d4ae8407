import type { Routes } from './route.ts';

export const regionRoutes: Routes = () => {};
