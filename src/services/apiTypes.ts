import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type ProblemCode = Schemas['ProblemCode'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that have an operation for method M. */
export type PathTemplate<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = paths[P][M];
type Property<T, K extends PropertyKey> = K extends keyof T ? T[K] : undefined;
type ContentBody<T> = T extends { content: { 'application/json': infer Body } }
  ? Body
  : T extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : undefined;
type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type RequestBody<M extends Method, P extends keyof paths> = ContentBody<
  Property<Operation<M, P>, 'requestBody'>
>;

export type ResponseBody<M extends Method, P extends keyof paths> = ContentBody<
  SuccessResponse<Property<Operation<M, P>, 'responses'>>
>;

/** The path and query parameters and the body, each required only if the operation requires it. */
export type RequestInput<M extends Method, P extends keyof paths> = Omit<
  Property<Operation<M, P>, 'parameters'>,
  'header' | 'cookie'
> &
  (undefined extends RequestBody<M, P>
    ? { body?: RequestBody<M, P> }
    : { body: RequestBody<M, P> });
