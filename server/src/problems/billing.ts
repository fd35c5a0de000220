export const BILLING_PROBLEMS = {} as const;
