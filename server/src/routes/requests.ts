import type { Route } from './route';

export const requestRoutes: Route[] = [];
