import { AxiosError, type AxiosResponse } from 'axios';

import { createQueryClient } from './queryClient';

const queryKey = [{ _id: 'getSubmission' }];

async function getDataAfterFailedRefetch(status: number, code?: string) {
  const queryClient = createQueryClient();
  const response = { status, data: { code } } as AxiosResponse;
  const queryFn = () => Promise.reject(new AxiosError(code, undefined, undefined, undefined, response));
  queryClient.setQueryData(queryKey, 'cached');
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });
  const data = queryClient.getQueryData(queryKey);
  queryClient.clear();
  return data;
}

it.each([
  [404, 'not_found'],
  [403, 'role_forbidden'],
])('drops cached data when a refetch answers %i %s', async (status, code) => {
  expect(await getDataAfterFailedRefetch(status, code)).toBeUndefined();
});

it.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
  [404, undefined],
])('keeps cached data when a refetch answers %i with code %s', async (status, code) => {
  expect(await getDataAfterFailedRefetch(status, code)).toBe('cached');
});
