/** The app's label for the author of a post whose account is deleted. */
const RESERVED_NAME = 'Deleted member';

/** Characters that resemble each letter of RESERVED_NAME and that NFKD does not map to it. */
const LOOK_ALIKES_BY_LETTER = {
  b: 'ƀɓƅʙᴃЬьВвБбЪъΒβᏏᏴꓐ68',
  d: 'đĐðÐɖɗᴅԀԁᎠᏧꓓꓒ',
  e: 'ɛɇᴇəЕеЁёЄєҼҽΕεᎬꓰ℮€3',
  l: 'IiıłŁɩɫɭʟƖǀІіӀӏΙιᏞꓡꓲ1|!',
  m: 'ᴍɱМмΜϺᎷꓟ',
  r: 'ʀɼɽɾгГᴦᎡᏒꓣ®',
  t: 'ŧŦƫʈᴛТтΤτᎢꓔ7+†',
};

const LETTER_BY_LOOK_ALIKE = new Map(
  Object.entries(LOOK_ALIKES_BY_LETTER).flatMap(([letter, lookAlikes]) =>
    Array.from(lookAlikes, (lookAlike) => [lookAlike, letter] as const),
  ),
);

/** U+2800 is the blank braille pattern, which Unicode classifies as a symbol. */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Collapses whitespace and removes control characters. Joiners stay: Persian, Indic scripts and emoji need them. */
export function normalizeDisplayName(name: string): string {
  return name
    .replace(/\s/gu, ' ')
    .replace(/[\p{Cc}\p{Bidi_Control}\u200B\u2060]/gu, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

export function isVisibleName(name: string): boolean {
  return /[\p{L}\p{N}\p{S}]/u.test(name.replace(INVISIBLE_PATTERN, ''));
}

/** The letters that `name` appears to spell, without case, accents, spacing or punctuation. */
function toSkeleton(name: string): string {
  const characters = name.normalize('NFKD').replace(INVISIBLE_PATTERN, '');
  return Array.from(characters, (character) => LETTER_BY_LOOK_ALIKE.get(character) ?? character)
    .join('')
    .toLowerCase()
    .replace(/\P{L}/gu, '')
    .replaceAll('rn', 'm');
}

export function isReservedName(name: string): boolean {
  return toSkeleton(name).includes(toSkeleton(RESERVED_NAME));
}
