import type { Route } from '../http/defineRoute';

export const billingRoutes: Route[] = [];
