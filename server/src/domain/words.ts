const STOP_WORDS = new Set(['a', 'and', 'in', 'of', 'or', 'the', 'to', 'with']);

/** Maps a singular word and its regular English plural to one stem: "berry" and "berries" to "berri". */
export function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(?<=o|ch|sh|x|ss)es$/, '')
    .replace(/(?<![su])s$/, '')
    .replace(/(?<=[^aeiou])(y|ie)$/, 'i');
}

/** Splits `text` into lowercase words, without accents, punctuation or stop words. */
export function splitWords(text: string): string[] {
  const words = text
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{Letter}\d]+/gu);
  return (words ?? []).filter((word) => !STOP_WORDS.has(word));
}

export function extractStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}
