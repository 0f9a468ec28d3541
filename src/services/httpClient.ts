import axios, { type AxiosRequestConfig } from 'axios';
import { getPlatform } from '../platform';
import { useConnectionStore } from '../store/connectionStore';
import { getServerUrl } from '../store/sessionStore';
import { convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
/** What a reverse proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export function getApiUrl(): string {
  return `${getServerUrl()}/api`;
}

function recordReachability(status: number | undefined): void {
  const isServerReachable = status !== undefined && !GATEWAY_STATUSES.includes(status);
  useConnectionStore.setState({ isServerReachable });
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
    recordReachability(response.status);
    return response.data;
  } catch (error) {
    if (axios.isAxiosError(error) && error.code !== axios.AxiosError.ERR_CANCELED) {
      recordReachability(error.response?.status);
    }
    throw convertAxiosError(error);
  }
}
