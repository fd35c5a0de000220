import { extractStems, splitWords, stemWord } from '../../words.js';
import { isWithinEdits } from '../spelling.js';
import type { FoodIndex } from './foodIndex.js';

const MAX_WORD_COUNT = 8;
const MAX_READING_COUNT = 8;
const MAX_COMPLETION_COUNT = 12;
/** For a word that is also complete as it stands, such as "pea". */
const MAX_WORD_COMPLETION_COUNT = 4;
const MAX_SYNONYM_WORD_COUNT = 4;
const MIN_COMPOUND_PART_LENGTH = 3;
const FLAVOR_STEMS = new Set(extractStems('vanilla caramel toffee hazelnut chocolate honey maple coconut'));

export interface Term {
  stem: string;
  /** The stems that a word still being typed can become. */
  completions: string[];
  /** USDA's words for the variety that the term names: "fruit" for "peach" in "peach yogurt". */
  genericStems: string[];
  /** The query names the food with this word: "salad" in "chicken salad with ranch". */
  isNoun: boolean;
}

/** One way to read the query: as typed, or with synonyms replaced. */
export interface Reading {
  terms: Term[];
  /** How many phrases that have a synonym are left as typed. */
  untranslatedCount: number;
}

function listCompletions({ vocabulary }: FoodIndex, prefix: string): string[] {
  const entries = [];
  for (const [stem, entry] of vocabulary) {
    if (stem !== prefix && (stem.startsWith(prefix) || entry.word.startsWith(prefix)))
      entries.push({ stem, ...entry });
  }
  entries.sort((left, right) => right.nameCount - left.nameCount);
  return entries.slice(0, MAX_COMPLETION_COUNT).map(({ stem }) => stem);
}

/** The most frequent word within `editCount` edits. Replacing the first letter usually gives an unrelated word, so no edit does. */
function findNearestWord({ vocabulary }: FoodIndex, word: string, editCount: number): string | undefined {
  const typedStem = stemWord(word);
  let nearest: { word: string; score: number } | undefined;
  for (const [stem, entry] of vocabulary) {
    const hasSameInitial = stem[0] === word[0];
    const isShifted = editCount === 1 && entry.nameCount > 0 && (stem[0] === word[1] || stem[1] === word[0]);
    if (!(hasSameInitial || isShifted) || Math.abs(stem.length - typedStem.length) > editCount) continue;
    if (!isWithinEdits(typedStem, stem, editCount) && !isWithinEdits(word, entry.word, editCount)) continue;
    const score = (entry.nameCount + 1) * (hasSameInitial ? 20 : 1);
    if (!nearest || score > nearest.score) nearest = { word: entry.word, score };
  }
  return nearest?.word;
}

/** "peanutbutter" as two words that everyday foods use. */
function splitCompound({ vocabulary }: FoodIndex, word: string): string | undefined {
  for (let length = MIN_COMPOUND_PART_LENGTH; length <= word.length - MIN_COMPOUND_PART_LENGTH; length++) {
    const parts = [word.slice(0, length), word.slice(length)];
    if (parts.every((part) => vocabulary.get(stemWord(part))?.nameCount)) return parts.join(' ');
  }
  return undefined;
}

/** "meatloaf" as "meat loaf", if an everyday food's description has those words in sequence. */
function findOpenCompound(index: FoodIndex, stem: string): string[] | undefined {
  const [firstStem = '', secondStem = ''] = extractStems(splitCompound(index, stem) ?? '');
  const isListed = index.vocabulary
    .get(firstStem)
    ?.foods.some(
      ({ food, words }) =>
        food.source === 'everyday' &&
        words.some((word, position) => word.stem === firstStem && words[position + 1]?.stem === secondStem),
    );
  return isListed ? [firstStem, secondStem] : undefined;
}

function correctWord(index: FoodIndex, word: string, isLastWord: boolean): string {
  const stem = stemWord(word);
  const isKnown = index.vocabulary.has(stem) || (isLastWord && listCompletions(index, stem).length > 0);
  if (isKnown || word.length < 3) return word;
  // "7up" is listed as "7 up".
  if (/\d/.test(word)) return word.replace(/^(\d+)(?=[a-z])/, '$1 ');
  return (
    findNearestWord(index, word, 1) ??
    splitCompound(index, word) ??
    (word.length >= 7 ? findNearestWord(index, word, 2) : undefined) ??
    word
  );
}

/** `text` with each word that no food has replaced by the nearest one that a food has. */
export function correctSpelling(index: FoodIndex, text: string): string {
  let wordCount = 0;
  return text.replace(/[\p{Letter}\d'’]+/gu, (typedWord, offset: number) => {
    const [word] = splitWords(typedWord);
    if (!word || ++wordCount > MAX_WORD_COUNT) return typedWord;
    const correction = correctWord(index, word, offset + typedWord.length === text.length);
    return correction === word ? typedWord : correction;
  });
}

interface Translation {
  stems: string[];
  untranslatedCount: number;
}

/** The longest phrase at the start of `stems` that has a synonym, or is written both as one word and as two. */
function findSynonyms(index: FoodIndex, stems: string[]) {
  const { synonyms, vocabulary } = index;
  for (let length = Math.min(stems.length, MAX_SYNONYM_WORD_COUNT); length > 0; length--) {
    const phrase = stems.slice(0, length);
    const replacements = synonyms.get(phrase.join(' '));
    if (replacements) return { length, replacements };
    // The first word keeps its spelling: the stem of "jelly" is "jelli".
    const compound = (vocabulary.get(phrase[0] ?? '')?.word ?? phrase[0]) + phrase.slice(1).join('');
    if (length === 2 && vocabulary.has(compound)) return { length, replacements: [[compound], phrase] };
  }
  const [stem = ''] = stems;
  const openCompound = findOpenCompound(index, stem);
  return { length: 1, replacements: openCompound ? [[stem], openCompound] : [] };
}

function translate(index: FoodIndex, stems: string[]): Translation[] {
  if (stems.length === 0) return [{ stems, untranslatedCount: 0 }];
  const { length, replacements } = findSynonyms(index, stems);
  const beginnings = [
    ...replacements.map((replacement) => ({ stems: replacement, untranslatedCount: 0 })),
    { stems: stems.slice(0, length), untranslatedCount: replacements.length > 0 ? 1 : 0 },
  ];
  return translate(index, stems.slice(length))
    .flatMap((rest) =>
      beginnings.map((beginning) => ({
        stems: [...beginning.stems, ...rest.stems],
        untranslatedCount: beginning.untranslatedCount + rest.untranslatedCount,
      })),
    )
    .slice(0, MAX_READING_COUNT);
}

function listGenericStems({ vocabulary }: FoodIndex, stem: string): string[] {
  if (vocabulary.get(stem)?.isFruitName) return ['fruit'];
  return FLAVOR_STEMS.has(stem) ? ['flavor', 'flavored'] : [];
}

export function listReadings(index: FoodIndex, text: string): Reading[] {
  const stems = splitWords(text).slice(0, MAX_WORD_COUNT).map(stemWord);
  const lastStem = stems.at(-1);
  if (!lastStem) return [];
  const completions = listCompletions(index, lastStem).slice(
    0,
    index.vocabulary.has(lastStem) ? MAX_WORD_COMPLETION_COUNT : undefined,
  );
  const nounStem = stemWord(splitWords(text.split(/,| (?:with|on|in) /)[0] ?? '').at(-1) ?? lastStem);
  // A half-typed word can be the start of a synonym, which no food contains.
  const completedSynonym = index.vocabulary.has(lastStem)
    ? undefined
    : completions.find((stem) => index.synonyms.has(stem));
  const translations = [
    ...translate(index, stems),
    ...(completedSynonym
      ? translate(index, stems.with(-1, completedSynonym))
          .slice(0, 1)
          .map((translation) => ({ ...translation, untranslatedCount: 1 }))
      : []),
  ];
  return translations.map((translation) => {
    const noun = translation.stems.includes(nounStem) ? nounStem : translation.stems.at(-1);
    const terms = [...new Set(translation.stems)].map((stem) => ({
      stem,
      completions: stem === lastStem ? completions : [],
      genericStems: stem === noun ? [] : listGenericStems(index, stem),
      isNoun: stem === noun,
    }));
    return { terms, untranslatedCount: translation.untranslatedCount };
  });
}
