import type { Route } from '../http/defineRoute';

export const reminderRoutes: Route[] = [];
