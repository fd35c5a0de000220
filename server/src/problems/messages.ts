export const MESSAGES_PROBLEMS = {} as const;
