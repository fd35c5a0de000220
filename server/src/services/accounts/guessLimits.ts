import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';

/**
 * Limits wrong guesses of one secret. `perSource` blocks one source without affecting others; `allSources`
 * bounds a distributed attack, and one source cannot exhaust it.
 */
export interface GuessPolicy {
  perSource: RateLimit;
  allSources: RateLimit;
}

export interface GuessSource {
  id: string;
  /** The source has authenticated before, so `allSources` does not apply and other sources cannot lock it out. */
  isTrusted: boolean;
}

/**
 * Runs `checkGuess`, which resolves to undefined for a wrong guess. The attempt is counted first, so that
 * parallel guesses cannot exceed the limit, and is refunded when the guess is right.
 */
export async function limitGuess<Match>(
  { rateLimiter }: Context,
  { policy, secretId, source }: { policy: GuessPolicy; secretId: string; source: GuessSource },
  checkGuess: () => Promise<Match | undefined>,
): Promise<Match | undefined> {
  const counters = [{ limit: policy.perSource, subject: `${secretId} ${source.id}` }];
  if (!source.isTrusted) counters.push({ limit: policy.allSources, subject: secretId });

  for (const { limit, subject } of counters) await rateLimiter.consume(limit, subject);
  const match = await checkGuess();
  if (match) for (const { limit, subject } of counters) await rateLimiter.refund(limit, subject);
  return match;
}
