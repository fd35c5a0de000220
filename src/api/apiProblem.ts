import { isAxiosError } from 'axios';

import type { ProblemCode, ProblemDetails } from './generated';

export type ApiProblem =
  /** No network, a timeout, a gateway without a server, or a server without its database. */
  | { kind: 'offline' }
  | { kind: 'unauthenticated' }
  | { kind: 'rateLimited'; retryAfterSeconds?: number }
  /** A 4xx response. The same request would be refused again. */
  | { kind: 'refused'; status: number; code?: ProblemCode; fieldErrors?: ProblemDetails['errors'] }
  | { kind: 'serverError'; status: number; code?: ProblemCode }
  /** An error that did not come from a request. */
  | { kind: 'unexpected' };

const GATEWAY_STATUSES = [408, 502, 503, 504];

export function toApiProblem(error: unknown): ApiProblem {
  if (!isAxiosError<ProblemDetails | undefined>(error)) return { kind: 'unexpected' };
  if (!error.response?.status) return { kind: 'offline' };

  const { status, data, headers } = error.response;
  const code = data?.code;
  if (code ? code === 'service_unavailable' : GATEWAY_STATUSES.includes(status)) return { kind: 'offline' };
  if (status === 401) return { kind: 'unauthenticated' };
  // The response that `sendSocketRequest` builds has no `headers`.
  if (status === 429)
    return { kind: 'rateLimited', retryAfterSeconds: Number(headers?.['retry-after']) || undefined };
  if (status >= 500) return { kind: 'serverError', status, code };
  return { kind: 'refused', status, code, fieldErrors: data?.errors };
}

export function getProblemCode(error: unknown): ProblemCode | undefined {
  return isAxiosError<ProblemDetails | undefined>(error) ? error.response?.data?.code : undefined;
}

export function isOfflineError(error: unknown): boolean {
  return toApiProblem(error).kind === 'offline';
}
