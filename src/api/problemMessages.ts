import { formatCount } from '../utils/numbers';
import { toApiProblem, type ApiProblem } from './apiProblem';
import { accountMessages } from './problemMessages/account';
import { adminMessages } from './problemMessages/admin';
import { billingMessages } from './problemMessages/billing';
import { coachingMessages } from './problemMessages/coaching';
import { commonMessages } from './problemMessages/common';
import { communityMessages } from './problemMessages/community';
import { mediaMessages } from './problemMessages/media';
import { messagesMessages } from './problemMessages/messages';
import { nutritionMessages } from './problemMessages/nutrition';
import { trainingMessages } from './problemMessages/training';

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

function formatWait(waitSeconds: number): string {
  const minuteCount = Math.ceil(waitSeconds / 60);
  return minuteCount > 90
    ? formatCount(Math.ceil(minuteCount / 60), 'hour')
    : formatCount(minuteCount, 'minute');
}

export function getProblemMessage(problem: ApiProblem): string {
  if (problem.kind === 'rateLimited' && problem.retryAfterSeconds)
    return `Too many tries. Try again in ${formatWait(problem.retryAfterSeconds)}.`;
  const code = 'code' in problem ? problem.code : undefined;
  return (code && MESSAGES_BY_CODE[code]) ?? MESSAGES_BY_KIND[problem.kind];
}

/** Returns the text that the user reads for any thrown `error`. */
export function getErrorMessage(error: unknown): string {
  return getProblemMessage(toApiProblem(error));
}
