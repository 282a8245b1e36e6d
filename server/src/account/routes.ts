import type { Route } from '../http/defineRoute';

export const accountRoutes: Route[] = [];
