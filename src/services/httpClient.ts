import axios, { type AxiosRequestConfig } from 'axios';
import { getPlatform } from '../platform';
import { getServerUrl } from '../store/sessionStore';
import { convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export function getApiUrl(): string {
  return `${getServerUrl()}/api`;
}

/** Sends one request without credentials, and throws ApiError on failure. */
export async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  try {
    const response = await axios.request<Result>({
      baseURL: getApiUrl(),
      timeout: REQUEST_TIMEOUT_MS,
      adapter: getPlatform().httpAdapter,
      ...config,
    });
    return response.data;
  } catch (error) {
    throw convertAxiosError(error);
  }
}
