function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * Returns a predicate for whether a text contains every term of `search`, ignoring case, accents, apostrophes
 * and word order.
 */
export function createNameMatcher(search: string): (text: string) => boolean {
  const terms = normalizeName(search).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeName(text);
    return terms.every((term) => normalizedText.includes(term));
  };
}
