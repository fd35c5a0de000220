import { ACCOUNT_PROBLEMS } from './account.js';
import { ADMIN_PROBLEMS } from './admin.js';
import { AUTH_PROBLEMS } from './auth.js';
import { BILLING_PROBLEMS } from './billing.js';
import { COACHING_PROBLEMS } from './coaching.js';
import { COMMON_PROBLEMS } from './common.js';
import { COMMUNITY_PROBLEMS } from './community.js';
import { HABITS_PROBLEMS } from './habits.js';
import { MEDIA_PROBLEMS } from './media.js';
import { MESSAGES_PROBLEMS } from './messages.js';
import { NUTRITION_PROBLEMS } from './nutrition.js';
import { ONBOARDING_PROBLEMS } from './onboarding.js';
import { TRAINING_PROBLEMS } from './training.js';

/** Every problem code of the API, with its HTTP status. */
export const STATUS_BY_PROBLEM_CODE = {
  ...COMMON_PROBLEMS,
  ...AUTH_PROBLEMS,
  ...ONBOARDING_PROBLEMS,
  ...ACCOUNT_PROBLEMS,
  ...ADMIN_PROBLEMS,
  ...BILLING_PROBLEMS,
  ...COACHING_PROBLEMS,
  ...COMMUNITY_PROBLEMS,
  ...HABITS_PROBLEMS,
  ...MEDIA_PROBLEMS,
  ...MESSAGES_PROBLEMS,
  ...NUTRITION_PROBLEMS,
  ...TRAINING_PROBLEMS,
};

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

export interface FieldError {
  path: string;
  message: string;
}

/** An expected refusal. `detail` is for developers; the app maps `code` to the user's words. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(detail);
  }
}

export class RateLimitProblem extends Problem {
  constructor(
    detail: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', detail);
  }
}
