import type { Route } from './route';

export const newsRoutes: Route[] = [];
