import { AxiosError, type AxiosResponse } from 'axios';
import type { Socket } from 'socket.io-client';

import type { ProblemDetails } from './generated';
import { useSocketStore } from './socket';
import type { SocketRequests } from './socketEvents';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Emits `eventName` and resolves to its result. Rejects as an HTTP request does, so `toApiProblem` applies. */
export async function sendSocketRequest<Name extends keyof SocketRequests>(
  eventName: Name,
  payload: SocketRequests[Name]['payload'],
): Promise<SocketRequests[Name]['result']> {
  const socket = useSocketStore.getState().socket as Socket | null;
  if (!socket?.connected)
    throw new AxiosError(`${eventName} needs a connected socket`, AxiosError.ERR_NETWORK);

  const reply: { result: SocketRequests[Name]['result'] } | { problem: ProblemDetails } = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(eventName, payload)
    .catch((error: Error) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK);
    });
  if ('result' in reply) return reply.result;
  const response = { status: reply.problem.status, data: reply.problem } as AxiosResponse;
  throw new AxiosError(reply.problem.detail, undefined, undefined, undefined, response);
}
