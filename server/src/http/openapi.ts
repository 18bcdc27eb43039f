import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { limits } from '../limits.js';
import { type Access, AGENT_COOKIE_NAME } from './access.js';
import { idempotencyHeadersSchema } from './idempotency.js';
import { problemSchema } from './problem.js';
import type { Route } from './route.js';

const securityByAccess: Record<Access, RouteConfig['security']> = {
  public: [],
  signedIn: [{ bearerToken: [] }],
  active: [{ bearerToken: [] }],
  agent: [{ agentCookie: [] }],
};
const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({ body, fileField }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (fileField) {
    const schema = z.object({ [fileField]: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, responseMediaType, status }: Route): RouteConfig['responses'] {
  if (!response && !responseMediaType) return { 204: { description: 'Success' } };
  const content = {
    [responseMediaType ?? 'application/json']: { schema: response ?? binarySchema },
  };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: securityByAccess[route.access],
    request: {
      params: route.params,
      query: route.query,
      headers: route.acceptsIdempotencyKey ? idempotencyHeadersSchema : undefined,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

/** `frameSchemas` are the WebSocket frames, which belong to no HTTP operation. */
export function createOpenApiDocument(routes: Route[], frameSchemas: z.ZodType[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'agentCookie', {
    type: 'apiKey',
    in: 'cookie',
    name: AGENT_COOKIE_NAME,
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([...registry.definitions, ...frameSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Timio API', version: '1' },
    'x-limits': limits,
  });
}
