export const COACHING_PROBLEMS = {} as const;
