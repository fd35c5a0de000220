import type { ProblemMessages } from './types';

export const coachingMessages: ProblemMessages = {};
