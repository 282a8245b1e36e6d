import type { Route } from '../http/defineRoute';

export const sharingRoutes: Route[] = [];
