import type { Route } from './route';

export const availabilityRoutes: Route[] = [];
