import {
  FOOD_WORD_STEMS,
  listFamilies,
  SEPARATOR,
  type Token,
  tokenizeFoodText,
} from './foodVocabulary/index.js';
import { memoize } from './memoize.js';
import { isWithinEdits } from './spelling.js';
import { extractStems } from './words.js';

/** One food that a dislike entry names. */
export interface DislikedFood {
  /** For display: the member's words, or the vocabulary's after a spelling correction. */
  name: string;
  /** False when the vocabulary lacks the food, which then matches by its words alone. */
  isRecognized: boolean;
  /** An ingredient matches when it has every one of these terms. */
  terms: string[];
  /** The stem as typed before a spelling correction, which also matches, in case it was no typo. */
  typedStem?: string;
  /** An ingredient with one of these foods does not match: "fish except salmon". */
  exceptedFoodNames: string[];
}

const EXCEPTION_PATTERN =
  /\b(?:except|apart from|other than)\b|(?<=\b(?:all|any)\b.*)\bbut\b(?! not?\b)|\((?=[^)]*\b(?:is|are) (?:fine|ok))/i;

/** Words that narrow the food before or after them: "smoked fish", "tomato sauce". */
const PREFIX_STEMS = new Set(extractStems('canned cured dark dried frozen pickled smoked sweetened'));
const SUFFIX_STEMS = new Set(
  extractStems('breast broth drumstick juice leg oil paste powder sauce skin soup stock thigh wing'),
);

/** Words around a food that never name one. Listed so that they are neither matched nor corrected. */
const FILLER_STEMS = new Set(
  extractStems(`absolutely all allergic allergy also am an any anything are as at avoid bad based because big bit bitter
    but can cannot cant containing cooked diet dish dislike do does doesnt dont eat eating especially etc ever everything
    fan fine flavor flavour food for form free fresh from give gross hate have i im including intolerance intolerant is it
    keen kind like love made make me most much my n na never no none not nothing ok okay on one other please prefer
    product rather raw really sensitive sick smell so some sort stand strong stuff such taste texture thank that them
    thing too type very whole without wont would yuck`),
);

/** Diets and shorthands, with the foods that each leaves out. They apply in a phrase that names no food. */
const FOODS_BY_SHORTHAND = new Map([
  ['celiac', 'gluten'],
  ['coeliac', 'gluten'],
  ['green', 'leafy greens'],
  ['halal', 'pork, alcohol'],
  ['kosher', 'pork, shellfish'],
  ['pescatarian', 'meat'],
  ['pescetarian', 'meat'],
  ['vegan', 'animal products'],
  ['vegetarian', 'meat, seafood'],
]);

/** In a phrase, a short word is more often ordinary English than a typo: "hard" is not "hare". */
const MIN_CORRECTABLE_LENGTH = { alone: 3, inPhrase: 5 };
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const isUnknownWord = ({ stem, foodName }: Token) =>
  !foodName &&
  ![FILLER_STEMS, PREFIX_STEMS, SUFFIX_STEMS, FOODS_BY_SHORTHAND].some((stems) => stems.has(stem));

/** The closest food word with the same first letter: one edit away, or two for a long word. */
function findCorrection({ word, stem }: Token): string | undefined {
  const findWithin = (editCount: number) =>
    FOOD_WORD_STEMS.find(
      (candidate) => candidate[0] === stem[0] && isWithinEdits(stem, candidate, editCount),
    );
  return findWithin(1) ?? (word.length >= MIN_LENGTH_FOR_TWO_EDITS ? findWithin(2) : undefined);
}

/** Corrects first and tokenizes again, so that "penut butter" becomes one food. */
function tokenizeWithCorrections(text: string): (Token & { typedStem?: string })[] {
  const typedStems = new Map<string, string>();
  const typedTokens = tokenizeFoodText(text);
  const minLength = typedTokens.length === 1 ? MIN_CORRECTABLE_LENGTH.alone : MIN_CORRECTABLE_LENGTH.inPhrase;
  const words = typedTokens.map((token) => {
    const correction =
      isUnknownWord(token) && token.word.length >= minLength ? findCorrection(token) : undefined;
    if (correction) typedStems.set(correction, token.stem);
    return correction ?? token.word;
  });
  return tokenizeFoodText(words.join(' ')).map((token) => {
    const typedStem = typedStems.get(token.stem);
    return typedStem ? { ...token, word: token.foodName ?? token.word, typedStem } : token;
  });
}

function splitPhrases<Item extends Token>(tokens: Item[]): Item[][] {
  const phrases: Item[][] = [[]];
  for (const token of tokens) {
    if (token.stem === SEPARATOR) phrases.push([]);
    else phrases.at(-1)?.push(token);
  }
  return phrases;
}

function parsePhrase(tokens: (Token & { typedStem?: string })[]): Omit<DislikedFood, 'exceptedFoodNames'>[] {
  const foods = tokens.flatMap(({ word, foodName, typedStem }, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    // In "feta cheese" and "chia seeds", the second word only names the family of the first.
    if (!foodName || (previous?.foodName && listFamilies(previous.foodName).includes(foodName))) return [];
    const prefix = previous && PREFIX_STEMS.has(previous.stem) ? previous : undefined;
    const suffix = next && SUFFIX_STEMS.has(next.stem) ? next : undefined;
    return {
      name: [prefix?.word, word, suffix?.word].filter(Boolean).join(' '),
      isRecognized: true,
      terms: [prefix?.stem, foodName, suffix?.stem].filter((term) => term !== undefined),
      typedStem,
    };
  });
  const words = tokens.filter(({ stem }) => !FILLER_STEMS.has(stem));
  if (foods.length > 0 || words.length === 0) return foods;
  const impliedFoods = words.flatMap(({ stem }) => FOODS_BY_SHORTHAND.get(stem) ?? []);
  if (impliedFoods.length > 0) return parseDislike(impliedFoods.join(','));
  return [
    {
      name: words.map(({ word }) => word).join(' '),
      isRecognized: false,
      terms: words.map(({ stem }) => stem),
    },
  ];
}

/** Reads one entry as a member types it: a food, a family, a list, a sentence or a diet. */
export const parseDislike = memoize((entry: string): DislikedFood[] => {
  const [avoidedText = '', ...exceptionTexts] = entry.split(EXCEPTION_PATTERN);
  const exceptedFoodNames = tokenizeWithCorrections(exceptionTexts.join(',')).flatMap(
    ({ foodName }) => foodName ?? [],
  );
  const foods = splitPhrases(tokenizeWithCorrections(avoidedText)).flatMap(parsePhrase);
  return foods.map((food) => ({ ...food, exceptedFoodNames }));
});

/** `hasTerm` describes one ingredient or title. */
export function matchesDislikedFood(hasTerm: (term: string) => boolean, food: DislikedFood): boolean {
  if (food.exceptedFoodNames.some(hasTerm)) return false;
  return food.terms.every(hasTerm) || (food.typedStem !== undefined && hasTerm(food.typedStem));
}
