export const HABITS_PROBLEMS = { health_sync_disabled: 409 } as const;
