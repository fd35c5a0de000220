import type { Intern } from '../../intern.js';
import { extractStems, splitWords, stemWord } from '../../words.js';
import { IMPLIED_KIND, removeUnspecified } from './fnddsText.js';
import type { WeighedFood } from './foodResults.js';

export interface CatalogFood extends WeighedFood {
  /** USDA's own text, which is what a query is matched against. */
  description: string;
  otherNames: string[];
  category: string;
  /** A query-independent ranking cost; lower is more common. */
  obscurity: number;
}

/**
 * In "Banana bread with nuts, toasted, no icing", "bread" is the noun, "banana" a modifier, "nuts" and
 * "toasted" are details, and "icing" is negated. A note is in parentheses, or a kind that goes unsaid.
 */
export type WordRole = 'noun' | 'modifier' | 'detail' | 'note' | 'negated';

export interface NameWord {
  stem: string;
  role: WordRole;
  /** Set on words joined by "or", of which a query needs only one option. */
  choice?: { phraseId: string; optionIndex: number };
}

export interface IndexedFood {
  food: WeighedFood & Pick<CatalogFood, 'description'>;
  obscurity: number;
  /** The other names that start with a capital letter or a digit, as USDA spells them. */
  brands: string[];
  words: NameWord[];
  otherNames: string[][];
  /** The other names whose typical form this food is, as in "chicken salad, NFS". */
  typicalNames: string[][];
  categoryStems: string[];
}

export interface VocabularyEntry {
  /** A spelling of the stem, to show in a correction. */
  word: string;
  foods: IndexedFood[];
  /** How many everyday foods have the stem in their description. */
  nameCount: number;
  /** The stem names an everyday food by itself, as "rice" does and "red" does not. */
  isFoodName: boolean;
  isFruitName: boolean;
}

export interface FoodIndex {
  vocabulary: Map<string, VocabularyEntry>;
  /** From a phrase's stems, joined by spaces, to the stems of each phrase that USDA uses for it. */
  synonyms: Map<string, string[][]>;
}

const NEGATION = /\b(?=(?:no|not|without|other than|excluding|except|from raw)\b)|\b(?=\w+ not eaten)/;
const ADDITION = /\b(?=(?:made with|with|on|in|from|for)\b)/;
const CHOICE = /\bor\b|\//;
const FRUIT_CATEGORY =
  /^(Apples|Bananas|Blueberries|Citrus fruits|Grapes|Mango|Melons|Other fruits|Peaches|Pears|Pineapple|Strawberries)/;

function splitOnce(text: string, pattern: RegExp): [before: string, after: string] {
  const offset = text.search(pattern);
  return offset === -1 ? [text, ''] : [text.slice(0, offset), text.slice(offset)];
}

function parseSegment(segment: string, segmentIndex: number): NameWord[] {
  const toWords = (text: string, role: WordRole): NameWord[] => {
    const options = text.split(CHOICE);
    return options.flatMap((option, optionIndex) => {
      const choice = options.length > 1 ? { phraseId: `${segmentIndex} ${role}`, optionIndex } : undefined;
      return extractStems(option).map((stem) => ({ stem, role, choice }));
    });
  };
  const [affirmed, negated] = splitOnce(segment, NEGATION);
  const [name, addition] = segmentIndex === 0 ? splitOnce(affirmed, ADDITION) : ['', affirmed];
  const nameWords = toWords(name, 'modifier');
  const noun = nameWords.at(-1);
  if (noun) noun.role = 'noun';
  // Both options share the noun of "Chicken or turkey salad", but not that of "Cake or cupcake".
  if (noun && extractStems(name.split(CHOICE).at(-1) ?? '').length > 1) noun.choice = undefined;
  return [...nameWords, ...toWords(addition, 'detail'), ...toWords(negated, 'negated')];
}

function parseDescription(description: string): NameWord[] {
  const text = removeUnspecified(description);
  const impliedKind = IMPLIED_KIND.exec(text)?.[0] ?? '';
  const notes = extractStems([impliedKind, ...(text.match(/\([^)]*\)/g) ?? [])].join(' '));
  const segments = text
    .slice(impliedKind.length)
    .replace(/\([^)]*\)/g, '')
    .split(',');
  const words = [
    ...segments.flatMap(parseSegment),
    ...notes.map((stem) => ({ stem, role: 'note' as const, choice: undefined })),
  ];
  return words.filter((word, index) => words.findIndex(({ stem }) => stem === word.stem) === index);
}

const extractCategoryStems = (category: string) =>
  extractStems(splitOnce(category, /,|\bexcludes\b|\bnot\b/)[0]);

const listAffirmedNames = ({ otherNames }: CatalogFood) =>
  otherNames.map((name) => splitOnce(removeUnspecified(name), NEGATION)[0]);

/** The index lives as long as the process, so it keeps only what a search reads, and equal values once. */
function toIndexedFood(food: CatalogFood, intern: Intern): IndexedFood {
  const { id, source, name, brand, hasAlcohol, per100g, portions, typicalGrams } = food;
  const typicalNames = food.otherNames.filter((otherName) => otherName.endsWith(', NFS'));
  return {
    food: {
      id,
      source,
      name: intern(name),
      description: intern(food.description),
      brand,
      hasAlcohol,
      per100g: intern(per100g),
      portions: intern(portions),
      typicalGrams,
    },
    obscurity: food.obscurity,
    brands: intern(food.otherNames.filter((otherName) => /^[A-Z\d]/.test(otherName))),
    words: parseDescription(food.description).map(intern),
    otherNames: intern(
      listAffirmedNames(food)
        .map(extractStems)
        .filter((stems) => stems.length > 0),
    ),
    typicalNames: intern(typicalNames.map(removeUnspecified).map(extractStems)),
    categoryStems: intern(extractCategoryStems(food.category)),
  };
}

function registerWord({ vocabulary }: FoodIndex, word: string): VocabularyEntry {
  const stem = stemWord(word);
  const entry = vocabulary.get(stem) ?? {
    word,
    foods: [],
    nameCount: 0,
    isFoodName: false,
    isFruitName: false,
  };
  if (word.length < entry.word.length) entry.word = word;
  vocabulary.set(stem, entry);
  return entry;
}

export function createFoodIndex(): FoodIndex {
  return { vocabulary: new Map(), synonyms: new Map() };
}

export function addFood(index: FoodIndex, food: CatalogFood, intern: Intern): void {
  const indexedFood = toIndexedFood(food, intern);
  const registerText = (text: string) => new Set(splitWords(text).map((word) => registerWord(index, word)));
  const nameEntries = registerText(removeUnspecified(food.description));
  for (const entry of new Set([...nameEntries, ...registerText(listAffirmedNames(food).join(' '))])) {
    entry.foods.push(indexedFood);
    if (food.source === 'everyday' && nameEntries.has(entry)) entry.nameCount += 1;
  }
  const [firstWord] = indexedFood.words;
  const nounEntry = firstWord?.role === 'noun' ? index.vocabulary.get(firstWord.stem) : undefined;
  if (!nounEntry || food.source !== 'everyday') return;
  nounEntry.isFoodName = true;
  nounEntry.isFruitName ||= FRUIT_CATEGORY.test(food.category);
}

export function addSynonym(index: FoodIndex, name: string, usdaPhrases: string[]): void {
  for (const word of splitWords(name)) registerWord(index, word);
  index.synonyms.set(extractStems(name).join(' '), usdaPhrases.map(extractStems));
}
