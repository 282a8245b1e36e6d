import type { Route } from '../http/defineRoute';
import { pairingRoutes } from './pairingRoutes';
import { taskRoutes } from './taskRoutes';

export const watchRoutes: Route[] = [...pairingRoutes, ...taskRoutes];
