import { z } from 'zod';

import { defineRoute, type Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';

const statusSchema = z.object({ status: z.literal('ok') });

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Report that the process is running',
    auth: 'none',
    response: statusSchema,
    handle: async () => ({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Report whether this instance can serve requests',
    auth: 'none',
    response: statusSchema,
    errors: { 503: '`not_ready`: the database is unreachable or has no schema' },
    async handle(_input, { pool, logger }) {
      await pool.query('SELECT FROM sessions LIMIT 0').catch((error: unknown) => {
        logger.warn({ err: error }, 'Readiness check failed');
        throw new ApiError(503, 'not_ready', 'The database is unreachable or has no schema');
      });
      return { status: 'ok' as const };
    },
  }),
];
