export const HABITS_PROBLEMS = {} as const;
