import type { Routes } from './route.ts';

export const chatRoutes: Routes = () => {};
