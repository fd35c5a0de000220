import type { RecipeConflicts } from '../api/generated';
import { getOptionLabel } from '../components';
import { EXCLUSION_OPTIONS } from './exclusionOptions';

/** `dairy, eggs, mushrooms`. */
export function describeConflicts({
  exclusions,
  dislikedFoods,
  isUnsafeInPregnancy,
}: RecipeConflicts): string {
  const avoidedFoods = [...exclusions.map((tag) => getOptionLabel(EXCLUSION_OPTIONS, tag)), ...dislikedFoods];
  if (isUnsafeInPregnancy) avoidedFoods.push('food not advised in pregnancy');
  return [...new Set(avoidedFoods.map((name) => name.toLowerCase()))].join(', ');
}
