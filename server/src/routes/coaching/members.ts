import { ACCESS } from '../../services/access.js';
import { confirmPlan } from '../../services/coaching/planConfirmation.js';
import { defineRoute } from '../defineRoute.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'confirmPlan',
    summary: 'Confirm her plan; she is active once her welcome session has also passed',
    method: 'put',
    path: '/members/{memberId}/plan-confirmation',
    access: ACCESS.staff,
    handle: ({ context, actor, member }) => confirmPlan(context, actor, member),
  }),
];
