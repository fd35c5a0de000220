/**
 * `held` matched a held term, `reported` reached REPORT_THRESHOLD, and both wait for a decision.
 * `hidden` is the lead's decision.
 */
export const POST_STATES = ['visible', 'held', 'reported', 'hidden'] as const;
export const REPORT_REASONS = ['unkind', 'harmful_advice', 'spam', 'private_information', 'other'] as const;
export const MODERATION_DECISIONS = ['hide', 'dismiss'] as const;

export type PostState = (typeof POST_STATES)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_THRESHOLD = 3;
export const MAX_PINNED_POSTS_PER_TOPIC = 3;

/** Compares topic names, ignoring case, Unicode composition and repeated whitespace. */
export function isSameTopicName(name: string, otherName: string): boolean {
  const normalizeName = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  return normalizeName(name) === normalizeName(otherName);
}

/** Lower-case words separated by single spaces, without accents, punctuation or invisible characters. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The `terms` that occur in `body` as whole words. Each term must be a result of `normalizeWords`. */
export function findHeldTerms(body: string, terms: string[]): string[] {
  const paddedWords = ` ${normalizeWords(body)} `;
  return terms.filter((term) => paddedWords.includes(` ${term} `));
}
