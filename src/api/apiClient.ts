import { isAxiosError, isCancel } from 'axios';

import type { Credentials } from '../services/tokenStorage';
import { reportRequestResult } from '../stores/connectivity';
import { isOfflineError, toApiProblem } from './apiProblem';
import { getCredentials, refreshAccessToken } from './authSession';
import { client } from './generated/client.gen';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Returns the credentials that the request was sent with. A function, because axios clones objects. */
    getSentCredentials?: () => Credentials;
    isRetry?: boolean;
  }
}

/** Uploads pass their own `timeout`. */
const REQUEST_TIMEOUT_MS = 12_000;
const REFRESH_PATH = '/auth/refresh';

export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

client.instance.interceptors.request.use((config) => {
  const credentials = getCredentials();
  if (credentials && !config.url?.endsWith(REFRESH_PATH)) {
    config.headers.setAuthorization(`Bearer ${credentials.accessToken}`);
    config.getSentCredentials = () => credentials;
  }
  return config;
});

client.instance.interceptors.response.use(
  (response) => {
    reportRequestResult(true);
    return response;
  },
  (error: unknown) => {
    if (!isCancel(error)) reportRequestResult(!isOfflineError(error));
    return retryAfterRefresh(error);
  },
);

/** Repeats a request once if `error` reports an expired access token. Rethrows every other `error`. */
async function retryAfterRefresh(error: unknown) {
  const config = isAxiosError(error) ? error.config : undefined;
  const sentCredentials = config?.getSentCredentials?.();
  if (!sentCredentials || config?.isRetry || toApiProblem(error).kind !== 'unauthenticated') throw error;

  await refreshAccessToken(sentCredentials.accessToken).catch((refreshError: unknown) => {
    // A 5xx from the refresh must not count as a failure of the original request.
    throw isOfflineError(refreshError) ? refreshError : error;
  });
  if (getCredentials()?.accountId !== sentCredentials.accountId) throw error;
  return client.instance.request({ ...config, isRetry: true });
}
