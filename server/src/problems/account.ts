export const ACCOUNT_PROBLEMS = {} as const;
