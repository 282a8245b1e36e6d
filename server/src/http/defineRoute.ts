import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Session } from '../auth/sessions';
import type { Dependencies } from '../dependencies';

/** `user` accepts a phone's session. `watch` accepts a watch's session too. */
export type AuthLevel = 'none' | 'user' | 'watch';

/** A response body that is already JSON text, for results that are too large to parse and serialise again. */
export class SerializedJson {
  constructor(readonly parts: readonly string[]) {}
}

export interface RouteInput<Auth extends AuthLevel = AuthLevel, Params = unknown, Query = unknown, Body = unknown> {
  params: Params;
  query: Query;
  body: Body;
  session: Auth extends 'none' ? undefined : Session;
  request: Request;
  response: Response;
}

interface RouteDefinition<Auth extends AuthLevel, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/projects/:id`. */
  path: string;
  summary: string;
  auth: Auth;
  /**
   * The handler checks, in the statement that reads its data, that the session has not ended. The token's session may
   * then come from a cache.
   */
  isSessionVerifiedByHandler?: boolean;
  /** Counts each request against its IP address's limit for sign-in, reset and pairing attempts. */
  isRateLimited?: boolean;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  body?: z.ZodType<Body>;
  maxBodyBytes?: number;
  /** Documents a multipart body, which the handler streams from `request`. */
  multipartBody?: z.ZodType;
  /** Defaults to 200, or to 204 when the route has no response body. */
  status?: number;
  response?: z.ZodType<Result>;
  /** Declares a response that is not JSON, which the handler writes to `response`. */
  responseContentType?: string;
  /** The description of each error status that is specific to this route. */
  errors?: Record<number, string>;
  handle(
    input: RouteInput<Auth, Params, Query, Body>,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result> | SerializedJson>;
}

export type Route = RouteDefinition<AuthLevel, unknown, unknown, unknown, unknown>;

/** The same schemas validate the request, type the handler and generate the OpenAPI document. */
export function defineRoute<Auth extends AuthLevel, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Auth, Params, Query, Body, Result>,
): Route {
  return definition as Route;
}

export function getSuccessStatus({ status, response, responseContentType }: Route): number {
  return status ?? (response || responseContentType ? 200 : 204);
}
