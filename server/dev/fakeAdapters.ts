import type { Clock } from '../src/adapters/clock.js';
import type { Infrastructure } from '../src/context.js';
import { cachingPictureRenderer } from './cachingPictureRenderer.js';
import { createFakeBillingGateway } from './fakeBillingGateway.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakeNotifier } from './fakeNotifier.js';

/** The adapters of the dev entry and of tests. */
export function createFakeAdapters({ db, logger, socketHub }: Infrastructure, clock: Clock) {
  return {
    billingGateway: createFakeBillingGateway(db, clock),
    clock,
    mailer: createFakeMailer(logger),
    notifier: createFakeNotifier(socketHub),
    pictureRenderer: cachingPictureRenderer,
  };
}

export type DevContext = Infrastructure & ReturnType<typeof createFakeAdapters>;
