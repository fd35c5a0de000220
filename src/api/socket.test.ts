import { MEMBER_ID } from '../../test/factories/accounts';
import { emitServerEvent, fakeSocket } from '../../test/fakeSocket';
import { API_URL, mockApi } from '../../test/mockApi';
import { createCredentials, createMemoryTokenStorage } from '../../test/testServices';
import { configureApiClient } from './apiClient';
import { getCredentials, restoreAuthSession } from './authSession';
import { openSocket } from './socket';

let closeSocket;

beforeEach(async () => {
  configureApiClient(API_URL);
  await restoreAuthSession(createMemoryTokenStorage(createCredentials(MEMBER_ID)));
  closeSocket = openSocket(API_URL);
  fakeSocket.active = false;
});

afterEach(() => {
  closeSocket();
  jest.useRealTimers();
});

test('refreshes the token before reconnecting after a refused handshake', async () => {
  mockApi('post', '/auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  const tokenAtReconnection = new Promise((resolve) =>
    fakeSocket.connect.mockImplementation(() => resolve(getCredentials()?.accessToken)),
  );

  await emitServerEvent('connect_error', new Error('unauthenticated'));

  expect(await tokenAtReconnection).toBe('access-2');
});

test('reconnects after the server disconnects it', async () => {
  jest.useFakeTimers();

  await emitServerEvent('disconnect');
  jest.runOnlyPendingTimers();

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is closed', async () => {
  jest.useFakeTimers();
  await emitServerEvent('disconnect');

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(fakeSocket.connect).not.toHaveBeenCalled();
});
