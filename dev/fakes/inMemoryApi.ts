import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import openApiDocument from '../../server/openapi.json';
import { ApiError } from '../../src/services/apiError';
import type {
  ApiPath,
  HttpMethod,
  Page,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from '../../src/services/apiTypes';
import { createRecordStore, createRefusal } from './recordStore';

interface ApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>> {
  path: PathParameters<Method, Path>;
  query: QueryParameters<Method, Path>;
  body: RequestBody<Method, Path>;
}

type ListItem<Path extends ApiPath<'get'>> =
  ResponseBody<'get', Path> extends Page<infer Item> ? Item : never;

/** Serves the routes of the OpenAPI file from memory. It holds no business rule. */
export interface InMemoryApi {
  adapter: AxiosAdapter;
  /** While false, every request fails without a response. */
  isReachable: boolean;
  /** Fills a collection, which then answers list, read, create, update and delete requests. */
  seed<Path extends ApiPath<'get'>>(path: Path, items: ListItem<Path>[]): void;
  /** Answers one route with `handler`, which may throw `createRefusal(…)`. */
  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: (
      request: ApiRequest<Method, Path>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void;
  listRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
  ): ApiRequest<Method, Path>[];
}

/** Literal paths sort before templates, as `{` follows every letter. */
const PATH_TEMPLATES = Object.keys(openApiDocument.paths).sort();

function matchPathTemplate(url: string): { template: string; path: Record<string, string> } {
  for (const template of PATH_TEMPLATES) {
    const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (match) return { template, path: { ...match.groups } };
  }
  throw createRefusal(404, 'not_found');
}

export function createInMemoryApi(): InMemoryApi {
  const store = createRecordStore();
  const handlers = new Map<string, (request: never) => unknown>();
  const requests: { route: string; request: never }[] = [];

  const adapter: AxiosAdapter = async config => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { method = 'get', url = '' } = config;
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      statusText: '',
      headers: {},
    });
    try {
      const { template, path } = matchPathTemplate(url);
      const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const route = `${method} ${template}`;
      const request = { path, query: config.params ?? {}, body } as never;
      requests.push({ route, request });
      const handler = handlers.get(route);
      return createResponse(
        200,
        handler ? await handler(request) : store.answerRequest(method, template, path.id, body),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, parameters } = error;
      const response = createResponse(status, { status, code, detail: message, parameters });
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    }
  };

  const api: InMemoryApi = {
    adapter,
    isReachable: true,
    seed: (path, items) => store.setCollection(path, items),
    handle: (method, path, handler) => void handlers.set(`${method} ${path}`, handler),
    listRequests: (method, path) =>
      requests.filter(({ route }) => route === `${method} ${path}`).map(({ request }) => request),
  };
  return api;
}
