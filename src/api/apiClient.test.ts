import { MEMBER_ID } from '../../test/factories/accounts';
import { API_URL, createNetworkError, createProblemResponse, mockApi } from '../../test/mockApi';
import { createCredentials, createMemoryTokenStorage } from '../../test/testServices';
import { useAuthSessionStore } from '../stores/authSession';
import { useConnectivityStore } from '../stores/connectivity';
import { configureApiClient } from './apiClient';
import { toApiProblem } from './apiProblem';
import { clearAuthSession, restoreAuthSession, saveAuthSession } from './authSession';
import { getCurrentUser } from './generated';
import { client } from './generated/client.gen';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

/** Signs in with an access token that the server rejects. It accepts only NEW_TOKENS. */
async function signInWithExpiredToken() {
  const tokenStorage = createMemoryTokenStorage(createCredentials(MEMBER_ID));
  configureApiClient(API_URL);
  await restoreAuthSession(tokenStorage);
  const requests = mockApi('get', '/me', ({ headers }) =>
    headers.get('Authorization') === `Bearer ${NEW_TOKENS.accessToken}`
      ? { id: MEMBER_ID }
      : createProblemResponse(401, 'unauthenticated'),
  );
  return { tokenStorage, requests };
}

const requestProblem = () => getCurrentUser().then(() => null, toApiProblem);

test('refreshes once for five concurrent requests', async () => {
  await signInWithExpiredToken();
  const refreshRequests = mockApi('post', '/auth/refresh', NEW_TOKENS);

  await Promise.all(Array.from({ length: 5 }, requestProblem));

  expect(refreshRequests).toHaveLength(1);
});

test('retries each of five concurrent requests once', async () => {
  const { requests } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', NEW_TOKENS);

  const problems = await Promise.all(Array.from({ length: 5 }, requestProblem));

  expect(problems).toEqual([null, null, null, null, null]);
  expect(requests).toHaveLength(10);
});

test('stores the rotated tokens', async () => {
  const { tokenStorage } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', NEW_TOKENS);

  await getCurrentUser();

  expect(await tokenStorage.load()).toEqual({ accountId: MEMBER_ID, ...NEW_TOKENS });
});

test('does not refresh again when the retry is rejected too', async () => {
  await signInWithExpiredToken();
  const refreshRequests = mockApi('post', '/auth/refresh', { ...NEW_TOKENS, accessToken: 'also-rejected' });

  expect(await requestProblem()).toEqual({ kind: 'unauthenticated' });
  expect(refreshRequests).toHaveLength(1);
});

test('clears the auth session when the refresh is refused', async () => {
  const { tokenStorage } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', createProblemResponse(401, 'invalid_refresh_token'));

  await requestProblem();

  expect(useAuthSessionStore.getState().accountId).toBeNull();
  expect(await tokenStorage.load()).toBeNull();
});

test.each([
  ['loses its connection', createNetworkError()],
  ['gets a 500', createProblemResponse(500, 'internal_error')],
  ['is rate-limited', createProblemResponse(429, 'rate_limited')],
])('keeps the auth session when the refresh %s', async (_description, response) => {
  const { tokenStorage } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', response);

  await requestProblem();

  expect(await tokenStorage.load()).toEqual(createCredentials(MEMBER_ID));
});

test('reports offline when the refresh times out', async () => {
  await signInWithExpiredToken();
  client.setConfig({ timeout: 1000 });
  mockApi('post', '/auth/refresh', () => new Promise(() => {}));

  expect(await requestProblem()).toEqual({ kind: 'offline' });
});

test('keeps the auth session when the refresh times out', async () => {
  await signInWithExpiredToken();
  client.setConfig({ timeout: 1000 });
  mockApi('post', '/auth/refresh', () => new Promise(() => {}));

  await requestProblem();

  expect(useAuthSessionStore.getState().accountId).toBe(MEMBER_ID);
});

test('does not restore an auth session that was cleared during the refresh', async () => {
  const { tokenStorage } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', () => clearAuthSession().then(() => NEW_TOKENS));

  await requestProblem();

  expect(await tokenStorage.load()).toBeNull();
});

test("does not retry a request with another account's token", async () => {
  const { requests } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', () =>
    saveAuthSession({ accountId: 'other-account', ...NEW_TOKENS }).then(() => NEW_TOKENS),
  );

  await requestProblem();

  expect(requests).toHaveLength(1);
});

test('marks the server unreachable when a request gets no response', async () => {
  await signInWithExpiredToken();
  mockApi('get', '/me', createNetworkError());

  await requestProblem();

  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test('stays signed out after a sign-out during the save of the rotated tokens', async () => {
  const { tokenStorage } = await signInWithExpiredToken();
  mockApi('post', '/auth/refresh', NEW_TOKENS);
  jest.spyOn(tokenStorage, 'save').mockImplementation(clearAuthSession);

  await requestProblem();

  expect(useAuthSessionStore.getState().accountId).toBeNull();
});
