import { memoize } from '../../memoize.js';
import { extractStems, splitWords, stemWord } from '../../words.js';
import { ANIMAL_FOODS } from './animalFoods.js';
import { PLANT_FOODS } from './plantFoods.js';
import { FREE_FROM_CLAIMS, SUBSTITUTE_RULES } from './substitutes.js';

/*
 * Each key of ANIMAL_FOODS and PLANT_FOODS is a family. Its value lists, between commas, the foods that are
 * a kind of it or are usually made with it. "=" joins the synonyms of a food, whose first name identifies it.
 * "/" stands for the comma of an inverted USDA name, such as "Beans, kidney".
 */

interface Food {
  parentNames: string[];
  absentFamilies: string[];
}

export interface Token {
  word: string;
  stem: string;
  /** Set when `word`, which can then be several words, is in the vocabulary. */
  foodName?: string;
}

/** The token that stands for punctuation or a conjunction. */
export const SEPARATOR = '/';

const SEPARATOR_PATTERN = /[,;:/&+()|.!\n]|\s[-–—]\s|\b(?:and|or|nor|with|in)\b/i;
const MAX_NAME_WORD_COUNT = 5;
/** An unlisted word with one of these endings belongs to that family: "cloudberry", "bluefish". */
const FAMILY_SUFFIXES = { berri: 'berry', bread: 'bread', cheese: 'cheese', fish: 'fish', wurst: 'sausage' };

const foodsByName = new Map<string, Food>();
const foodNamesByStems = new Map<string, string>();

function splitTokens(text: string): Token[] {
  const words = text
    .split(SEPARATOR_PATTERN)
    .flatMap((part, index) => [...(index > 0 ? [SEPARATOR] : []), ...splitWords(part)]);
  return words
    .filter((word, index) => word !== SEPARATOR || words[index - 1] !== SEPARATOR)
    .map((word) => ({ word, stem: stemWord(word) }));
}

const joinStems = (tokens: Token[]) => tokens.map(({ stem }) => stem).join(' ');
const findFoodName = (name: string) => foodNamesByStems.get(joinStems(splitTokens(name)));

function registerFood(synonyms: string[], parentNames: string[], absentFamilies: string[] = []): string {
  const name = synonyms.map(findFoodName).find(Boolean) ?? synonyms[0] ?? '';
  const food = foodsByName.get(name) ?? { parentNames: [], absentFamilies: [] };
  food.parentNames.push(...parentNames);
  food.absentFamilies.push(...absentFamilies);
  foodsByName.set(name, food);
  for (const synonym of synonyms) foodNamesByStems.set(joinStems(splitTokens(synonym)), name);
  return name;
}

function listSynonyms(name: string): string[] {
  const foodName = findFoodName(name);
  const synonyms = [...foodNamesByStems].filter((entry) => entry[1] === foodName).map(([stems]) => stems);
  return [name, ...synonyms];
}

function buildVocabulary(): void {
  for (const [family, members] of Object.entries({ ...ANIMAL_FOODS, ...PLANT_FOODS })) {
    const familyName = registerFood(family.split('='), []);
    for (const member of members.split(/,\s+/)) registerFood(member.split('='), [familyName]);
  }
  for (const { bases, forms, absentFamilies } of SUBSTITUTE_RULES) {
    const formSynonyms = forms.map(listSynonyms);
    for (const baseNames of bases.map(listSynonyms)) {
      for (const formNames of formSynonyms) {
        const compounds = baseNames.flatMap((base) => formNames.map((form) => `${base} ${form}`));
        const parentNames = [baseNames, formNames].flatMap(([name = '']) => findFoodName(name) ?? []);
        registerFood(compounds, parentNames, absentFamilies);
      }
    }
  }
}

buildVocabulary();

/** The stems of every one-word name, for spelling correction. */
export const FOOD_WORD_STEMS = [...foodNamesByStems.keys()].filter((stems) => !stems.includes(' '));

/** Splits `text` into words and separators. The longest run of words that names a food becomes one token. */
export function tokenizeFoodText(text: string): Token[] {
  const words = splitTokens(text);
  const tokens: Token[] = [];
  while (words.length > 0) {
    let wordCount = Math.min(MAX_NAME_WORD_COUNT, words.length);
    while (wordCount > 1 && !foodNamesByStems.has(joinStems(words.slice(0, wordCount)))) wordCount -= 1;
    const nameWords = words.splice(0, wordCount);
    const stem = joinStems(nameWords);
    tokens.push({
      word: nameWords.map(({ word }) => word).join(' '),
      stem,
      foodName: foodNamesByStems.get(stem),
    });
  }
  return tokens;
}

/** `foodName` and every family above it, without passing through `absentFamilies`. */
export function listFamilies(foodName: string, absentFamilies: string[] = []): string[] {
  const food = foodsByName.get(foodName);
  if (!food || absentFamilies.includes(foodName)) return [];
  const allAbsentFamilies = [...absentFamilies, ...food.absentFamilies];
  return [foodName, ...food.parentNames.flatMap((name) => listFamilies(name, allAbsentFamilies))];
}

/** The families that a claim in `name`, such as "gluten-free", rules out. */
export function listAbsentFamilies(name: string): string[] {
  return FREE_FROM_CLAIMS.flatMap(([claim, families]) => (claim.test(name) ? families : []));
}

/** USDA names put the noun first. This reads "Cheese, blue" as blue cheese. */
function listInvertedFoodNames(tokens: Token[]): string[] {
  return tokens.flatMap((noun, index) => {
    const laterTokens = tokens[index + 1]?.stem === SEPARATOR ? tokens.slice(index + 2) : [];
    return laterTokens.flatMap(({ stem }) => foodNamesByStems.get(`${stem} ${noun.stem}`) ?? []);
  });
}

function findFamilyBySuffix(stem: string): string | undefined {
  return Object.entries(FAMILY_SUFFIXES).find(([suffix]) => stem.endsWith(suffix))?.[1];
}

/** The foods that `name` mentions, their families, and the stems of its words that name no food. */
export const listFoodTerms = memoize((name: string): ReadonlySet<string> => {
  const tokens = tokenizeFoodText(name);
  const foodNames = [
    ...tokens.flatMap(({ stem, foodName }) => foodName ?? findFamilyBySuffix(stem) ?? []),
    ...listInvertedFoodNames(tokens),
  ];
  const absentFamilies = listAbsentFamilies(name);
  return new Set([
    ...foodNames.flatMap((foodName) => listFamilies(foodName, absentFamilies)),
    ...extractStems(name).filter((stem) => !foodNamesByStems.has(stem)),
  ]);
});
