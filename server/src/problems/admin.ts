export const ADMIN_PROBLEMS = {} as const;
