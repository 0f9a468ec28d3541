import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** What an axios adapter must do with a response: return it on success, and throw otherwise. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data?: string,
): AxiosResponse {
  const response = { config, status, data, statusText: '', headers: {} };
  if (config.validateStatus?.(status)) return response;
  const message = `${config.url} returned status ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}
