import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { getSuccessStatus, type Route } from './defineRoute';
import { errorBodySchema } from './errors';

function describeError(description: string) {
  return { description, content: { 'application/json': { schema: errorBodySchema } } };
}

function describeRequestBody({ body, multipartBody }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (multipartBody) return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponseContent({ response, responseContentType }: Route) {
  if (responseContentType) return { [responseContentType]: { schema: z.string() } };
  return response && { 'application/json': { schema: response } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const errorResponses = Object.entries(route.errors ?? {}).map(([status, text]) => [status, describeError(text)]);
  return {
    summary: route.summary,
    security: route.auth === 'none' ? [] : [{ sessionToken: [] }],
    requestParams: { ...(route.params && { path: route.params }), ...(route.query && { query: route.query }) },
    requestBody: describeRequestBody(route),
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
      ...Object.fromEntries(errorResponses),
      default: describeError('Error'),
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Daymark API', version: '1.1.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
