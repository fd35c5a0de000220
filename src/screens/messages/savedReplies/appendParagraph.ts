/** Keeps what the user has typed, and adds `paragraph` below it. */
export function appendParagraph(text: string, paragraph: string): string {
  return text.trim() ? `${text.trimEnd()}\n\n${paragraph}` : paragraph;
}
