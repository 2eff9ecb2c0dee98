import type { Route } from './route';

export const payRoutes: Route[] = [];
