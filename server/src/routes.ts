import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/defineRoute';
import { reminderRoutes } from './reminders/routes';
import { reportRoutes } from './reports/routes';
import { sharingRoutes } from './sharing/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './team/routes';
import { watchRoutes } from './watch/routes';

export const routes: Route[] = [
  ...syncRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...fileRoutes,
  ...sharingRoutes,
  ...teamRoutes,
  ...reportRoutes,
  ...reminderRoutes,
  ...watchRoutes,
];
