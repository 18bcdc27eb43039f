import type { Request, Response } from 'express';
import { z } from 'zod';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work.js';
import type { Dependencies } from '../dependencies.js';
import { type Access, authorizeRequest, type UserByAccess } from './access.js';
import { runIdempotently } from './idempotency.js';
import { parseInput } from './validation.js';

export interface RouteContract<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/needs/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The name of the file field of a multipart body, which the handler reads. */
  fileField?: string;
  /** Filters the handler's result. A route without it or `responseMediaType` answers 204. */
  response?: Result;
  /** For a handler that writes the response itself. */
  responseMediaType?: string;
  status?: 201;
}

export interface Route extends RouteContract {
  acceptsIdempotencyKey: boolean;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  user: UserByAccess[RouteAccess];
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
}

type HandlerResult<Result> = z.input<Result> | Promise<z.input<Result>>;

async function readInput<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
>(
  contract: RouteContract<RouteAccess, Params, Query, Body>,
  dependencies: Dependencies,
  request: Request,
): Promise<RouteInput<RouteAccess, Params, Query, Body>> {
  const user = await authorizeRequest(dependencies, contract.access, request);
  return {
    user,
    params: contract.params && parseInput(contract.params, request.params),
    query: contract.query && parseInput(contract.query, request.query),
    body: contract.body && parseInput(contract.body, request.body),
  } as RouteInput<RouteAccess, Params, Query, Body>;
}

function createSerializer({ response }: RouteContract): (result: unknown) => string | null {
  if (!response) return () => null;
  const compiledSchema = z.compile(response);
  return (result) => JSON.stringify(compiledSchema.parse(result));
}

function sendResult(contract: RouteContract, response: Response, json: string | null): void {
  if (json === null) response.status(204).end();
  else
    response
      .status(contract.status ?? 200)
      .type('json')
      .send(json);
}

/** Declares a route once, for validation, handler types, response filtering and OpenAPI. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  contract: RouteContract<RouteAccess, Params, Query, Body, Result>,
  handler: (
    dependencies: Dependencies,
    input: RouteInput<RouteAccess, Params, Query, Body> & { request: Request; response: Response },
  ) => HandlerResult<NoInfer<Result>>,
): Route {
  const serializeResult = createSerializer(contract);
  return {
    ...contract,
    acceptsIdempotencyKey: false,
    async handleRequest(dependencies, request, response) {
      const input = await readInput(contract, dependencies, request);
      const result = await handler(dependencies, { ...input, request, response });
      if (contract.responseMediaType) return;
      sendResult(contract, response, serializeResult(result));
    },
  };
}

/**
 * Declares a route whose handler runs in one transaction. A creating route (status 201) stores its
 * response in that transaction, so a request repeated with its `Idempotency-Key` writes once.
 */
export function defineTransactionalRoute<
  RouteAccess extends Exclude<Access, 'public'>,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  contract: RouteContract<RouteAccess, Params, Query, Body, Result>,
  handler: (
    unitOfWork: UnitOfWork,
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ) => HandlerResult<NoInfer<Result>>,
): Route {
  const serializeResult = createSerializer(contract);
  const acceptsIdempotencyKey = contract.status === 201;
  return {
    ...contract,
    acceptsIdempotencyKey,
    async handleRequest(dependencies, request, response) {
      const input = await readInput(contract, dependencies, request);
      const json = await runInTransaction(dependencies, (unitOfWork) => {
        const runHandler = async (): Promise<string | null> =>
          serializeResult(await handler(unitOfWork, input));
        return acceptsIdempotencyKey
          ? runIdempotently(unitOfWork, input.user.id, request, runHandler)
          : runHandler();
      });
      sendResult(contract, response, json);
    },
  };
}
