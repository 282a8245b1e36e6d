import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { ApiError, createErrorHandler } from './http/errors';
import { mountRoute } from './http/mountRoute';
import { createRequestLogger } from './http/requestLogger';
import { routes } from './routes';
import { syncRoutes } from './sync/routes';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxies);

  app.use(createRequestLogger(logger));
  app.use(helmet.xContentTypeOptions());
  // Level 1 shrinks a pull page almost as much as the default level, in a fraction of the time.
  app.use(compression({ level: 1, threshold: '4kb' }));
  // Sync is nearly all the traffic, and no browser can open it, so it precedes the headers that protect pages.
  for (const route of syncRoutes) mountRoute(app, route, dependencies);
  app.use(helmet());
  for (const route of routes) {
    if (!syncRoutes.includes(route)) mountRoute(app, route, dependencies);
  }
  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
