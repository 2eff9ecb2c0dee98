import type { Route } from './route';

export const timesheetRoutes: Route[] = [];
