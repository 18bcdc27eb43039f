import { create as createAxios, isAxiosError, isCancel, type AxiosError } from 'axios';

import { ApiError, type Problem } from './apiError';
import type { Method, PathTemplate, RequestInput, ResponseBody } from './apiTypes';

interface RequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

type RequestArguments<Input> = object extends Input ? [input?: Input] : [input: Input];

type RequestFunction<M extends Method> = <P extends PathTemplate<M>>(
  pathTemplate: P,
  ...input: RequestArguments<RequestInput<M, P> & RequestOptions>
) => Promise<ResponseBody<M, P>>;

export type ApiClient = { [M in Method]: RequestFunction<M> } & {
  baseUrl: string;
  socketUrl: string;
};

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onUnauthorized?: () => void;
  onNetworkError?: () => void;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

const defaultTimeoutMs = 20_000;

function expandPath(pathTemplate: string, parameters: Record<string, string> = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

function toApiError({ response, message }: AxiosError<Partial<Problem> | null>): ApiError {
  if (!response) {
    return new ApiError({ code: 'network', detail: message });
  }
  // A proxy in front of the server may answer with HTML instead of a problem document.
  const problem = response.data?.code ? response.data : { detail: message };
  return new ApiError({ code: 'unknown', ...problem, status: response.status });
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, onUnauthorized, onNetworkError } = options;
  const http = createAxios({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // Repeats an array parameter as a=1&a=2, the OpenAPI default.
    paramsSerializer: { indexes: null },
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<Partial<Problem> | null>(error) || isCancel(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    if (apiError.status === 401) {
      onUnauthorized?.();
    }
    if (apiError.code === 'network') {
      onNetworkError?.();
    }
    throw apiError;
  });

  function createRequestFunction<M extends Method>(method: M): RequestFunction<M> {
    async function sendRequest(pathTemplate: string, input: UntypedInput = {}): Promise<unknown> {
      const { onUploadProgress } = input;
      const response = await http.request({
        method,
        url: expandPath(pathTemplate, input.path),
        params: input.query,
        data: input.body,
        headers: {
          'Idempotency-Key': input.idempotencyKey,
          // Without it axios labels a React Native FormData as URL-encoded, which Android rejects.
          'Content-Type':
            input.body instanceof FormData ? 'multipart/form-data' : 'application/json',
        },
        signal: input.signal,
        timeout: input.timeoutMs ?? defaultTimeoutMs,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      });
      return response.data;
    }
    // The types come from the server's OpenAPI file, so responses are not validated again here.
    return sendRequest as RequestFunction<M>;
  }

  return {
    baseUrl,
    socketUrl: `${baseUrl.replace(/^http/, 'ws')}/ws`,
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  };
}
