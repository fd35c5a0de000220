export const INTAKE_PATH = '/members/:memberId/intake';
export const ONBOARDING = { cohort: null, isPlanConfirmed: false };
export const INTAKE = {
  goal: 'lose',
  ageYears: 30,
  heightCm: 165,
  startWeightKg: 70.5,
  activityLevel: 1.375,
  experienceLevel: 'beginner',
  injuries: '',
  lifeStage: null,
  exclusions: ['dairy'],
  dislikedIngredients: ['Olives', 'blue cheese'],
};
