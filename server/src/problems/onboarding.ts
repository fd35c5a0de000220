export const ONBOARDING_PROBLEMS = {
  cohort_unavailable: 409,
  intake_required: 409,
} as const;
