import type { ProblemMessages } from './types';

export const billingMessages: ProblemMessages = {};
