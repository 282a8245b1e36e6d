import type { Route } from '../http/defineRoute';

export const fileRoutes: Route[] = [];
