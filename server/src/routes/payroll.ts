import type { Route } from './route';

export const payrollRoutes: Route[] = [];
