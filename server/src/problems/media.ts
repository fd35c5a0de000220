export const MEDIA_PROBLEMS = {} as const;
