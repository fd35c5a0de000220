import { EXCLUSION_TAGS, type ExclusionTag } from '../enums.js';
import { listAbsentFamilies, listFamilies, listFoodTerms } from './foodVocabulary/index.js';

const FAMILY_BY_TAG: Record<ExclusionTag, string> = {
  dairy: 'dairy',
  egg: 'egg',
  gluten: 'gluten',
  peanut: 'peanut',
  tree_nut: 'tree nut',
  soy: 'soy',
  fish: 'fish',
  shellfish: 'shellfish',
  sesame: 'sesame',
  pork: 'pork',
  meat: 'meat',
  animal_products: 'animal product',
};

const FAMILIES_BY_TAG = new Map(EXCLUSION_TAGS.map((tag) => [tag, listFamilies(FAMILY_BY_TAG[tag])]));

const FLESH_TAGS: ExclusionTag[] = ['meat', 'pork', 'fish', 'shellfish'];

interface FoodGroupRule {
  /** A food of the group has at least one of these. The first applies when its name shows none. */
  requiredTags?: ExclusionTag[];
  /** A name can suggest these by accident, as "Cheese, goat" suggests meat. */
  impossibleTags?: ExclusionTag[];
}

/** By USDA food group. */
const FOOD_GROUP_RULES: Record<string, FoodGroupRule> = {
  'Baked Products': { requiredTags: ['gluten'] },
  'Beef Products': { requiredTags: ['meat'] },
  'Breakfast Cereals': { requiredTags: ['gluten'] },
  'Dairy and Egg Products': { requiredTags: ['dairy', 'egg'], impossibleTags: FLESH_TAGS },
  'Finfish and Shellfish Products': { requiredTags: ['fish', 'shellfish', 'meat'] },
  'Fruits and Fruit Juices': { impossibleTags: [...EXCLUSION_TAGS] },
  'Lamb, Veal, and Game Products': { requiredTags: ['meat'] },
  'Nut and Seed Products': { impossibleTags: FLESH_TAGS },
  'Pork Products': { requiredTags: ['pork'] },
  'Poultry Products': { requiredTags: ['meat'] },
  'Sausages and Luncheon Meats': { requiredTags: ['meat'] },
};

/** The food of `tag` and every family above it. */
export function listTagFamilies(tag: ExclusionTag): string[] {
  return FAMILIES_BY_TAG.get(tag) ?? [];
}

/** Returns `tags` with every tag that they imply, without duplicates: pork implies meat and animal products. */
export function expandExclusionTags(tags: readonly ExclusionTag[]): ExclusionTag[] {
  const families = tags.flatMap(listTagFamilies);
  return EXCLUSION_TAGS.filter((tag) => families.includes(FAMILY_BY_TAG[tag]));
}

function listNameTags(name: string): ExclusionTag[] {
  const terms = listFoodTerms(name);
  const tags = EXCLUSION_TAGS.filter((tag) => terms.has(FAMILY_BY_TAG[tag]));
  const hasAnyFamily = (...names: string[]) => names.some((familyName) => terms.has(familyName));
  // A family that is named without one of its members can be any of them.
  if (terms.has('nut') && !hasAnyFamily('tree nut', 'peanut', 'coconut')) tags.push('tree_nut', 'peanut');
  if (terms.has('seafood') && !hasAnyFamily('fish', 'shellfish')) tags.push('fish', 'shellfish');
  return tags;
}

/** The tags that a food probably has, judged by its `name` and, for a USDA food, its `foodGroup`. */
export function suggestExclusionTags(name: string, foodGroup = ''): ExclusionTag[] {
  const { requiredTags = [], impossibleTags = [] } = FOOD_GROUP_RULES[foodGroup] ?? {};
  const tags = listNameTags(name).filter((tag) => !impossibleTags.includes(tag));
  const absentFamilies = listAbsentFamilies(name);
  const groupTags = requiredTags.some((tag) => tags.includes(tag)) ? [] : requiredTags.slice(0, 1);
  return expandExclusionTags([
    ...tags,
    ...groupTags.filter((tag) => !absentFamilies.includes(FAMILY_BY_TAG[tag])),
  ]);
}
