import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The paths of the OpenAPI file that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export type PathParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { path: infer Parameters } }
    ? Parameters
    : undefined;

export type QueryParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } }
    ? NonNullable<Query>
    : undefined;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body } ? JsonContent<Body> : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
    : never;
