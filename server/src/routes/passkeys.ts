import type { Route } from './route';

export const passkeyRoutes: Route[] = [];
