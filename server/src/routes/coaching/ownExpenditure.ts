import { weeklyAdjustmentSchema } from '../../schemas/coaching/checkIns.js';
import { ACCESS } from '../../services/access.js';
import { getOwnExpenditure } from '../../services/coaching/ownExpenditure.js';
import { defineRoute } from '../defineRoute.js';

export const ownExpenditureRoutes = [
  defineRoute({
    operationId: 'getOwnExpenditure',
    summary: "Estimate the caller's daily expenditure; both fields are null when the estimate is implausible",
    method: 'get',
    path: '/members/{memberId}/expenditure',
    access: ACCESS.subscriber,
    response: weeklyAdjustmentSchema.pick({ estimate: true, missing: true }).meta({ id: 'OwnExpenditure' }),
    handle: ({ context, member }) => getOwnExpenditure(context, member),
  }),
];
