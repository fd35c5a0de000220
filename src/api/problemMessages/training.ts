import type { ProblemMessages } from './types';

export const trainingMessages: ProblemMessages = {};
