import type { ProblemMessages } from './types';

export const adminMessages: ProblemMessages = {};
