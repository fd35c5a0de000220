import {
  MutationObserver,
  QueryObserver,
  type MutationMeta,
  type QueryClient,
  type StaleTime,
} from '@tanstack/react-query';
import { AxiosError, type AxiosResponse } from 'axios';

import { createQueryKey, type OperationId } from '../api/queryKeys';
import { createQueryClient } from './queryClient';

const queryKey = createQueryKey('getSubmission');

function createResponseError(status: number, code?: string): AxiosError {
  const response = { status, headers: {}, data: { code } } as AxiosResponse;
  return new AxiosError(code, undefined, undefined, undefined, response);
}

async function getDataAfterFailedRefetch(status: number, code?: string) {
  const queryClient = createQueryClient();
  const queryFn = () => Promise.reject(createResponseError(status, code));
  queryClient.setQueryData(queryKey, 'cached');
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });
  const data = queryClient.getQueryData(queryKey);
  queryClient.clear();
  return data;
}

it.each([
  [404, 'not_found'],
  [403, 'role_forbidden'],
])('drops cached data when a refetch returns %i %s', async (status, code) => {
  expect(await getDataAfterFailedRefetch(status, code)).toBeUndefined();
});

it.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
  [404, undefined],
])('keeps cached data when a refetch returns %i with code %s', async (status, code) => {
  expect(await getDataAfterFailedRefetch(status, code)).toBe('cached');
});

describe('invalidation after a mutation', () => {
  let queryClient: QueryClient;
  beforeEach(() => void (queryClient = createQueryClient()));
  afterEach(() => queryClient.clear());

  /** Mounts a query with fresh data, and returns its `queryFn`. */
  function mountQuery(operationId: OperationId, staleTime: StaleTime = Infinity) {
    const queryFn = jest.fn(async () => 'refetched');
    const options = { queryKey: createQueryKey(operationId), queryFn, staleTime, initialData: 'cached' };
    new QueryObserver(queryClient, options).subscribe(() => undefined);
    return queryFn;
  }

  async function runMutation({ meta, error }: { meta?: MutationMeta; error?: Error } = {}): Promise<void> {
    const mutationFn = () => (error ? Promise.reject(error) : Promise.resolve());
    await Promise.allSettled([
      new MutationObserver(queryClient, { mutationFn, meta, gcTime: Infinity }).mutate(),
    ]);
  }

  it('refetches a mounted query after a success', async () => {
    const queryFn = mountQuery('getTeam');
    await runMutation();
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it('marks an unmounted query stale without fetching it', async () => {
    queryClient.setQueryData(queryKey, 'cached');
    await runMutation();
    expect(queryClient.getQueryState(queryKey)).toMatchObject({ isInvalidated: true, fetchStatus: 'idle' });
  });

  it('refetches after a refusal', async () => {
    const queryFn = mountQuery('getTeam');
    await runMutation({ error: createResponseError(409, 'edit_conflict') });
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it.each([429, 500, 504])('refetches nothing after status %i', async (status) => {
    const queryFn = mountQuery('getTeam');
    await runMutation({ error: createResponseError(status) });
    expect(queryFn).not.toHaveBeenCalled();
  });

  it('does not refetch a static query', async () => {
    const queryFn = mountQuery('getMedia', 'static');
    await runMutation();
    expect(queryFn).not.toHaveBeenCalled();
  });

  it('refetches nothing with `skipsInvalidation`', async () => {
    const queryFn = mountQuery('getTeam');
    await runMutation({ meta: { skipsInvalidation: true } });
    expect(queryFn).not.toHaveBeenCalled();
  });

  it('settles while a refetch is in flight', async () => {
    mountQuery('getSubmission').mockReturnValue(new Promise(() => undefined));
    await runMutation();
    expect(queryClient.getQueryState(queryKey)?.fetchStatus).toBe('fetching');
  });

  it('settles only after `awaitedOperations` have refetched', async () => {
    mountQuery('getSubmission').mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 0, 'refetched')),
    );
    await runMutation({ meta: { awaitedOperations: ['getSubmission'] } });
    expect(queryClient.getQueryData(queryKey)).toBe('refetched');
  });

  it('refetches each query once with `awaitedOperations`', async () => {
    const queryFns = [mountQuery('getSubmission'), mountQuery('getTeam')];
    await runMutation({ meta: { awaitedOperations: ['getSubmission'] } });
    expect(queryFns.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  });
});
