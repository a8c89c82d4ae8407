import type { Routes } from './route.ts';

export const subscriptionRoutes: Routes = () => {};
