import { Router } from 'express';
import type { DevContext } from '../fakeAdapters.js';
import { createAccountControls } from './accounts.js';
import { createBillingControls } from './billing.js';
import { createCoachingControls } from './coaching.js';
import { createMailControls } from './mail.js';

/** Unauthenticated routes for the dev menu and flow tests. Only the dev entry mounts them. */
export function createControlRouter(context: DevContext): Router {
  return Router().use(
    createAccountControls(context),
    createBillingControls(context),
    createCoachingControls(context),
    createMailControls(context),
  );
}
