import type { ProblemMessages } from './types';

export const nutritionMessages: ProblemMessages = {};
