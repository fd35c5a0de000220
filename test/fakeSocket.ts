import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

const serverEvents = new EventEmitter().setMaxListeners(0);

/** Replaces the socket.io-client socket. `emit` and `emitWithAck` record what the app sends. */
export const fakeSocket = {
  active: true,
  connected: false,
  on: serverEvents.on.bind(serverEvents),
  off: serverEvents.off.bind(serverEvents),
  connect: jest.fn(),
  disconnect: jest.fn(),
  emit: jest.fn(),
  emitWithAck: jest.fn(),
  timeout: () => fakeSocket,
};

/** Delivers an event from the server, including `connect` and `disconnect`. */
export async function emitServerEvent(eventName: string, payload?: unknown) {
  if (eventName === 'connect' || eventName === 'disconnect') fakeSocket.connected = eventName === 'connect';
  await act(async () => void serverEvents.emit(eventName, payload));
}

export function resetFakeSocket() {
  serverEvents.removeAllListeners();
  Object.assign(fakeSocket, { active: true, connected: false });
  for (const method of ['connect', 'disconnect', 'emit', 'emitWithAck'] as const)
    fakeSocket[method].mockReset();
}
