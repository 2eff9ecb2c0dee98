import type { Route } from './route';

export const welfareRoutes: Route[] = [];
