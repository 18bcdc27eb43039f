import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Problem } from '../src/services/apiError';
import type { Method, PathTemplate, RequestBody, ResponseBody } from '../src/services/apiTypes';

export interface FakeRequest<Body = unknown> {
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  headers: Record<string, unknown>;
}

type Responder<M extends Method, P extends PathTemplate<M>> =
  | ResponseBody<M, P>
  | ((request: FakeRequest<RequestBody<M, P>>) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>);

type FakeProblem = Problem & { status: number };

/** Answers the app's requests at the axios adapter, so the real API client runs in each test. */
export interface FakeApi {
  /** Registers a successful response. The last registration for an operation wins. */
  on: <M extends Method, P extends PathTemplate<M>>(
    method: M,
    pathTemplate: P,
    responder: Responder<M, P>,
  ) => void;
  /** Registers a response that applies only while the operation has no other. */
  setDefault: FakeApi['on'];
  fail: <M extends Method>(method: M, pathTemplate: PathTemplate<M>, problem: FakeProblem) => void;
  /** Makes the operation end without a response. */
  drop: <M extends Method>(method: M, pathTemplate: PathTemplate<M>) => void;
  getRequests: <M extends Method, P extends PathTemplate<M>>(
    method: M,
    pathTemplate: P,
  ) => FakeRequest<RequestBody<M, P>>[];
  adapter: AxiosAdapter;
}

type Handler = (request: FakeRequest, config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

interface Route {
  method: Method;
  pathTemplate: string;
  handler: Handler;
}

const unhandledRequests: string[] = [];

/** Returns and forgets the requests that matched no handler. */
export function takeUnhandledRequests(): string[] {
  return unhandledRequests.splice(0);
}

function matchPath(pathTemplate: string, url = ''): Record<string, string> | null {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function toRequest(pathTemplate: string, config: InternalAxiosRequestConfig): FakeRequest {
  return {
    path: matchPath(pathTemplate, config.url) ?? {},
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}

function createSuccessHandler(responder: unknown): Handler {
  return async (request, config) =>
    createResponse(
      config,
      200,
      typeof responder === 'function' ? await responder(request) : responder,
    );
}

function createProblemHandler(problem: FakeProblem): Handler {
  return (_request, config) => {
    const response = createResponse(config, problem.status, problem);
    return Promise.reject(new AxiosError(problem.code, undefined, config, undefined, response));
  };
}

const dropRequest: Handler = (_request, config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

export function createFakeApi(): FakeApi {
  const routes: Route[] = [];
  const sentConfigs: InternalAxiosRequestConfig[] = [];
  const isMatch = (
    config: InternalAxiosRequestConfig,
    method: Method,
    pathTemplate: string,
  ): boolean => config.method === method && matchPath(pathTemplate, config.url) !== null;

  return {
    on: (method, pathTemplate, responder) =>
      routes.unshift({ method, pathTemplate, handler: createSuccessHandler(responder) }),
    setDefault: (method, pathTemplate, responder) =>
      routes.push({ method, pathTemplate, handler: createSuccessHandler(responder) }),
    fail: (method, pathTemplate, problem) =>
      routes.unshift({ method, pathTemplate, handler: createProblemHandler(problem) }),
    drop: (method, pathTemplate) => routes.unshift({ method, pathTemplate, handler: dropRequest }),
    getRequests: (method, pathTemplate) =>
      sentConfigs
        .filter((config) => isMatch(config, method, pathTemplate))
        .map((config) => toRequest(pathTemplate, config) as FakeRequest<never>),
    adapter: (config) => {
      sentConfigs.push(config);
      const route = routes.find(({ method, pathTemplate }) =>
        isMatch(config, method, pathTemplate),
      );
      if (!route) {
        const description = `${config.method?.toUpperCase()} ${config.url}`;
        unhandledRequests.push(description);
        return Promise.reject(new Error(`The fake API has no handler for ${description}`));
      }
      return route.handler(toRequest(route.pathTemplate, config), config);
    },
  };
}
