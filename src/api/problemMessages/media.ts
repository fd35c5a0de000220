import type { ProblemMessages } from './types';

export const mediaMessages: ProblemMessages = {};
