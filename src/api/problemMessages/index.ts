import { formatCount } from '../../utils/numbers';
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
