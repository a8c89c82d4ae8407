import type { Routes } from './route.ts';

export const feedbackRoutes: Routes = () => {};
