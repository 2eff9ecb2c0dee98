import type { Route } from './route';

export const bankRoutes: Route[] = [];
