export const NUTRITION_PROBLEMS = {} as const;
