export const TRAINING_PROBLEMS = {} as const;
