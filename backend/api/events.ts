import type { Routes } from './route.ts';

export const eventRoutes: Routes = () => {};
