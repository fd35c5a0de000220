import type { ProblemMessages } from './types';

export const accountMessages: ProblemMessages = {};
