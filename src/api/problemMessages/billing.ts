import type { ProblemMessages } from './types';

export const billingMessages: ProblemMessages = {
  invalid_purchase: "The store didn't recognize that purchase.",
  purchase_owned_by_another_account:
    'This subscription belongs to a different Sorrel account. Sign out, then sign in with the account that bought it.',
  store_unavailable: "We can't reach the store right now. Please try again in a moment.",
};
