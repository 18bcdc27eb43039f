import { randomUUID } from 'node:crypto';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/error-handler.js';
import { ProblemError } from './http/problem.js';
import type { Route } from './http/route.js';
import { MAX_BODY_BYTES } from './limits.js';
import { routes } from './modules/index.js';

export interface AppExtensions {
  /** Runs before every route. */
  middleware?: RequestHandler[];
  routes?: Route[];
}

// The query string, headers and body can hold tokens, locations and user text, so none is logged.
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
  });
}

export function createApp(dependencies: Dependencies, extensions: AppExtensions = {}): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxies);
  app.set('etag', false);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet(),
    ...(extensions.middleware ?? []),
    express.json({ limit: MAX_BODY_BYTES }),
  );

  for (const route of [...routes, ...(extensions.routes ?? [])]) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(dependencies, request, response);
    });
  }

  app.use((request) => {
    throw new ProblemError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
