import type { ProblemMessages } from './types';

export const messagesMessages: ProblemMessages = {};
