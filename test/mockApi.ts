import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

export const API_URL = 'https://api.sorrel.test';

/** A request without a handler fails with a 404 problem. */
export const mockServer = setupServer(http.all('*', () => createProblemResponse(404, 'not_found')));

export function createProblemResponse(status: number, code: string) {
  return HttpResponse.json({ title: code, status, code, detail: code }, { status });
}

export function createNetworkError() {
  return HttpResponse.error();
}

export interface RecordedRequest {
  params: Record<string, any>;
  query: Record<string, string>;
  body: any;
  headers: Headers;
}

/**
 * Responds to `method path` (an msw pattern such as `/members/:memberId/today`) with `reply`: a JSON value,
 * a `Response`, undefined for 204, or a function of the request that returns one of those.
 * Returns the array to which each request is appended.
 */
export function mockApi(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  reply?: object | null | ((request: RecordedRequest) => unknown),
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request, params }) => {
      const recordedRequest = {
        params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: await request.json().catch(() => undefined),
        headers: request.headers,
      };
      requests.push(recordedRequest);
      const response = typeof reply === 'function' ? await reply(recordedRequest) : reply;
      if (response instanceof Response) return response.type === 'error' ? response : response.clone();
      return response === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(response);
    }),
  );
  return requests;
}
