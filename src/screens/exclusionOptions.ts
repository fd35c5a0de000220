import type { ExclusionTag } from '../api/generated';
import type { Option } from '../components';

export const EXCLUSION_OPTIONS: Option<ExclusionTag>[] = [
  { value: 'dairy', label: 'Dairy' },
  { value: 'egg', label: 'Eggs' },
  { value: 'gluten', label: 'Gluten' },
  { value: 'peanut', label: 'Peanuts' },
  { value: 'tree_nut', label: 'Tree nuts' },
  { value: 'soy', label: 'Soy' },
  { value: 'fish', label: 'Fish' },
  { value: 'shellfish', label: 'Shellfish' },
  { value: 'sesame', label: 'Sesame' },
  { value: 'pork', label: 'Pork' },
  { value: 'meat', label: 'Meat' },
  { value: 'animal_products', label: 'All animal products' },
];
