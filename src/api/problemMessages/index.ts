import { toApiProblem, type ApiProblem } from '../apiProblem';
import { accountMessages } from './account';
import { adminMessages } from './admin';
import { billingMessages } from './billing';
import { coachingMessages } from './coaching';
import { commonMessages } from './common';
import { communityMessages } from './community';
import { mediaMessages } from './media';
import { messagesMessages } from './messages';
import { nutritionMessages } from './nutrition';
import { trainingMessages } from './training';

const MESSAGES_BY_CODE = {
  ...commonMessages,
  ...accountMessages,
  ...adminMessages,
  ...billingMessages,
  ...coachingMessages,
  ...communityMessages,
  ...mediaMessages,
  ...messagesMessages,
  ...nutritionMessages,
  ...trainingMessages,
};

const MESSAGES_BY_KIND: Record<ApiProblem['kind'], string> = {
  offline: "You're offline.",
  unauthenticated: "We couldn't confirm your sign-in. Please try again.",
  rateLimited: 'Too many tries. Wait a few minutes, then try again.',
  refused: "That didn't go through. Please try again.",
  serverError: 'Something went wrong on our side. Please try again.',
  unexpected: 'Something went wrong. Please try again.',
};

export function getProblemMessage(problem: ApiProblem): string {
  const code = 'code' in problem ? problem.code : undefined;
  return (code && MESSAGES_BY_CODE[code]) ?? MESSAGES_BY_KIND[problem.kind];
}

/** Returns the text that the user reads for any thrown `error`. */
export function getErrorMessage(error: unknown): string {
  return getProblemMessage(toApiProblem(error));
}
