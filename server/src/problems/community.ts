export const COMMUNITY_PROBLEMS = {} as const;
