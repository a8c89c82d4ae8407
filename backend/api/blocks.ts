import type { Routes } from './route.ts';

export const blockRoutes: Routes = () => {};
