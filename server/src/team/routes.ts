import type { Route } from '../http/defineRoute';

export const teamRoutes: Route[] = [];
