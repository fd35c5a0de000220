import type { ProblemMessages } from './types';

export const communityMessages: ProblemMessages = {};
