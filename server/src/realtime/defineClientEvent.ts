import type { z } from 'zod';
import type { Context } from '../context.js';
import { parseInput } from '../problems/parseInput.js';
import { type AccessRule, assertAccess } from '../services/access.js';
import { type Actor, authenticateToken } from '../services/accounts/authSessions.js';

interface ClientEventOptions<Payload, Result> {
  name: string;
  access: AccessRule;
  /** Both schemas need a `meta({ id })`, under which they appear in the OpenAPI file. */
  payload: Payload;
  result: Result;
}

export interface ClientEvent extends ClientEventOptions<z.ZodType, z.ZodType> {
  serve(context: Context, accessToken: string, payload: unknown): Promise<unknown>;
}

/** Declares an event that the app sends. Each event is authenticated separately, like a request. */
export function defineClientEvent<Payload extends z.ZodType, Result extends z.ZodType>({
  handle,
  ...options
}: ClientEventOptions<Payload, Result> & {
  handle(input: { context: Context; actor: Actor; payload: z.output<Payload> }): Promise<z.input<Result>>;
}): ClientEvent {
  return {
    ...options,
    async serve(context, accessToken, payload) {
      const actor = await authenticateToken(context, accessToken);
      assertAccess(actor, options.access);
      return options.result.parse(
        await handle({ context, actor, payload: parseInput(options.payload, payload, 'payload') }),
      );
    },
  };
}
