import type { AxiosRequestConfig } from 'axios';
import { getMembership } from '../store/sessionStore';
import { hasErrorStatus } from './apiError';
import type {
  ApiPath,
  HttpMethod,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from './apiTypes';
import { sendRequest } from './httpClient';
import { getAccessToken, refreshAccessToken } from './tokens';

interface CallOptions<Method extends HttpMethod, Path extends ApiPath<Method>> {
  path?: PathParameters<Method, Path>;
  query?: QueryParameters<Method, Path>;
  body?: RequestBody<Method, Path>;
  timeout?: number;
}

/** Calls `send` with the session's headers, and once more with a refreshed token after a 401. */
export async function runAuthenticated<Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const departmentId = getMembership()?.department.id;
  const sendWithToken = (token: string): Promise<Result> =>
    send({
      Authorization: `Bearer ${token}`,
      ...(departmentId && { 'X-Department-Id': departmentId }),
    });

  const token = await getAccessToken();
  try {
    return await sendWithToken(token);
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
    return sendWithToken(await refreshAccessToken());
  }
}

export function sendAuthenticatedRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  return runAuthenticated(headers =>
    sendRequest({ ...config, headers: { ...config.headers, ...headers } }),
  );
}

export function fillPathTemplate(template: string, parameters: object = {}): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

/** Calls a JSON route of the OpenAPI file, with its parameter and response types. */
export function callApi<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  { path, query, body, ...config }: CallOptions<Method, Path> = {},
): Promise<ResponseBody<Method, Path>> {
  return sendAuthenticatedRequest({
    ...config,
    method,
    url: fillPathTemplate(pathTemplate, path ?? {}),
    params: query,
    data: body,
  });
}
