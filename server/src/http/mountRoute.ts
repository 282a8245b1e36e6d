import { promisify } from 'node:util';

import { json, type IRouter, type Response } from 'express';

import { authenticateRequest } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { getSuccessStatus, SerializedJson, type Route } from './defineRoute';
import { parseInput } from './errors';
import { consumeAddressRateLimit } from './rateLimit';

const DEFAULT_MAX_BODY_BYTES = 100_000;
/** V8 maps new memory for each string over 128 kB, which costs more than sending it. */
const RESPONSE_CHUNK_LENGTH = 50_000;

function sendJson(response: Response, parts: readonly string[]): void {
  response.setHeader('content-type', 'application/json; charset=utf-8');
  let chunk = '';
  for (const part of parts) {
    if (chunk.length >= RESPONSE_CHUNK_LENGTH) {
      response.write(chunk);
      chunk = '';
    }
    chunk += part;
  }
  response.end(chunk);
}

export function mountRoute(router: IRouter, route: Route, dependencies: Dependencies): void {
  const readJsonBody = promisify(json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));
  const successStatus = getSuccessStatus(route);

  router[route.method](route.path, async (request, response) => {
    // Both checks precede the body, so a refused request is never buffered.
    if (route.isRateLimited) await consumeAddressRateLimit(dependencies, request);
    const session = route.auth === 'none' ? undefined : await authenticateRequest(dependencies, request, route);
    response.locals.userId = session?.userId;
    if (route.body) await readJsonBody(request, response);

    response.statusCode = successStatus;
    response.setHeader('cache-control', 'no-store');
    const result = await route.handle(
      {
        params: route.params && parseInput(route.params, request.params, 'params'),
        query: route.query && parseInput(route.query, request.query, 'query'),
        body: route.body && parseInput(route.body, request.body, 'body'),
        session,
        request,
        response,
      },
      dependencies,
    );

    if (response.headersSent) return;
    if (result === undefined) {
      response.end();
      return;
    }
    sendJson(response, result instanceof SerializedJson ? result.parts : [JSON.stringify(result)]);
  });
}
