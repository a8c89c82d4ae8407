import type { Routes } from './route.ts';

export const moderationRoutes: Routes = () => {};
