import type { Route } from '../http/defineRoute';

export const syncRoutes: Route[] = [];
