const STOP_WORDS = new Set(['a', 'and', 'in', 'of', 'or', 'the', 'to', 'with']);

/** Maps a singular word and its regular English plural to one stem: "berry" and "berries" to "berri". */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(?<=o|ch|sh|x|ss)es$/, '')
    .replace(/(?<![su])s$/, '')
    .replace(/(?<=[^aeiou])(y|ie)$/, 'i');
}

/** Splits `text` into lowercase word stems, without accents, punctuation or stop words. */
export function extractStems(text: string): string[] {
  const words = text
    .normalize('NFD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{Letter}\d]+/gu);
  return (words ?? []).filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}
