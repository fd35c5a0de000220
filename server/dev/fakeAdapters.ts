import type { Clock } from '../src/adapters/clock.js';
import type { Infrastructure } from '../src/context.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakeNotifier } from './fakeNotifier.js';

/** The adapters of the dev entry and of tests. */
export function createFakeAdapters({ logger, socketHub }: Infrastructure, clock: Clock) {
  return {
    clock,
    mailer: createFakeMailer(logger),
    notifier: createFakeNotifier(socketHub),
  };
}

export type DevContext = Infrastructure & ReturnType<typeof createFakeAdapters>;
