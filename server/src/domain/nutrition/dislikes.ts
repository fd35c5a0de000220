import { memoize } from '../memoize.js';
import { extractStems } from '../words.js';
import {
  FOOD_WORD_STEMS,
  listFamilies,
  SEPARATOR,
  type Token,
  tokenizeFoodText,
} from './foodVocabulary/index.js';
import { isWithinEdits } from './spelling.js';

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

type CorrectedToken = Token & { typedStem?: string };
type ParsedFood = Omit<DislikedFood, 'exceptedFoodNames'>;

/** Matches the text that starts a list of exceptions. */
const EXCEPTION_PATTERN = new RegExp(
  [
    /\b(?:except|apart from|other than|but i (?:do |can )?eat)\b/,
    /(?<=\b(?:all|any)\b.*)\bbut\b/,
    /(?:\(|\bbut\b)(?=[^()]*\b(?:fine|ok|okay)\b)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);

/** Matches a statement of what is accepted, whose exceptions are the dislikes: "I like all fish except tuna". */
const ACCEPTANCE_PATTERN = /^i (?:like|love|eat)\b(?! no\b)/i;

/** A phrase with one of these is never an exception. */
const NEGATION_STEMS = new Set(
  extractStems('allergic allergy arent avoid cannot cant dislike dont hate isnt never no not without'),
);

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

/** Diets and shorthands, with the foods that each leaves out. */
const FOODS_BY_SHORTHAND = new Map([
  ['celiac', 'gluten'],
  ['coeliac', 'gluten'],
  ['df', 'dairy'],
  ['gf', 'gluten'],
  ['green', 'leafy greens'],
  ['halal', 'pork, alcohol'],
  ['kosher', 'pork, shellfish'],
  ['pescatarian', 'meat'],
  ['pescetarian', 'meat'],
  ['vegan', 'animal products'],
  ['vegetarian', 'meat, seafood'],
]);

/** A short unknown word is more often valid English than a typo: "cow" must not become "cod". */
const MIN_CORRECTABLE_LENGTH = { alone: 4, inPhrase: 5 };
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const isUnknownWord = ({ stem, foodName }: Token) =>
  !foodName &&
  ![FILLER_STEMS, PREFIX_STEMS, SUFFIX_STEMS, FOODS_BY_SHORTHAND].some((stems) => stems.has(stem));

/** The closest food word with the same first letter: one edit away, or two for a long word. */
function findCorrection({ word, stem }: Token): string | undefined {
  const findStemWithinEdits = (editCount: number) =>
    FOOD_WORD_STEMS.find(
      (candidate) => candidate[0] === stem[0] && isWithinEdits(stem, candidate, editCount),
    );
  return (
    findStemWithinEdits(1) ?? (word.length >= MIN_LENGTH_FOR_TWO_EDITS ? findStemWithinEdits(2) : undefined)
  );
}

/** Corrects first and tokenizes again, so that "penut butter" becomes one food. */
function tokenizeWithCorrections(text: string): CorrectedToken[] {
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

function splitPhrases(text: string): CorrectedToken[][] {
  const phrases: CorrectedToken[][] = [[]];
  for (const token of tokenizeWithCorrections(text)) {
    if (token.stem === SEPARATOR) phrases.push([]);
    else phrases.at(-1)?.push(token);
  }
  return phrases.filter((tokens) => tokens.length > 0);
}

function listNamedFoods(tokens: CorrectedToken[]): ParsedFood[] {
  return tokens.flatMap(({ word, foodName, typedStem }, index) => {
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
}

/** A shorthand directly before a food only describes that food: "vegan cheese", "green olives". */
function listImpliedFoods(tokens: CorrectedToken[]): ParsedFood[] {
  return tokens.flatMap(({ stem }, index) => {
    const impliedText = FOODS_BY_SHORTHAND.get(stem);
    return impliedText && !tokens[index + 1]?.foodName ? parseDislike(impliedText) : [];
  });
}

function parsePhrase(tokens: CorrectedToken[]): ParsedFood[] {
  const foods = [...listImpliedFoods(tokens), ...listNamedFoods(tokens)];
  const words = tokens.filter(({ stem }) => !FILLER_STEMS.has(stem));
  if (foods.length > 0 || words.length === 0) return foods;
  return [
    {
      name: words.map(({ word }) => word).join(' '),
      isRecognized: false,
      terms: words.map(({ stem }) => stem),
    },
  ];
}

/** Whether `foodName` is strictly narrower than `food`, as salmon is than fish. */
function isKindOf(foodName: string, food: ParsedFood): boolean {
  return !food.terms.includes(foodName) && listFamilies(foodName).some((name) => food.terms.includes(name));
}

/** The list of exceptions ends at a negated phrase, or at a later phrase that names a food outside `foods`. */
function countExceptionPhrases(phrases: CorrectedToken[][], foods: ParsedFood[]): number {
  if (!foods.some(({ isRecognized }) => isRecognized)) return 0;
  const isOtherFood = ({ foodName }: Token) =>
    foodName !== undefined && !foods.some((food) => isKindOf(foodName, food));
  const endIndex = phrases.findIndex(
    (tokens, index) =>
      tokens.some(({ stem }) => NEGATION_STEMS.has(stem)) || (index > 0 && tokens.some(isOtherFood)),
  );
  return endIndex === -1 ? phrases.length : endIndex;
}

/** Parses one free-text entry: a food, a family, a list, a sentence or a diet. */
export const parseDislike = memoize((entry: string): DislikedFood[] => {
  const [firstText = '', ...laterTexts] = entry.split(EXCEPTION_PATTERN);
  const isAcceptance = laterTexts.length > 0 && ACCEPTANCE_PATTERN.test(firstText);
  const foods = isAcceptance ? [] : splitPhrases(firstText).flatMap(parsePhrase);
  const laterPhrases = splitPhrases(laterTexts.join(','));
  const exceptionCount = countExceptionPhrases(laterPhrases, foods);
  const exceptedFoodNames = laterPhrases
    .slice(0, exceptionCount)
    .flat()
    .flatMap(({ foodName }) => foodName ?? []);
  return [...foods, ...laterPhrases.slice(exceptionCount).flatMap(parsePhrase)].map((food) => ({
    ...food,
    exceptedFoodNames: exceptedFoodNames.filter((foodName) => isKindOf(foodName, food)),
  }));
});

/** `hasTerm` describes one ingredient or title. */
export function matchesDislikedFood(hasTerm: (term: string) => boolean, food: DislikedFood): boolean {
  if (food.exceptedFoodNames.some(hasTerm)) return false;
  return food.terms.every(hasTerm) || (food.typedStem !== undefined && hasTerm(food.typedStem));
}
