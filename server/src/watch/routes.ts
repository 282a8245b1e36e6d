import type { Route } from '../http/defineRoute';

export const watchRoutes: Route[] = [];
