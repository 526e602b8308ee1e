type OptionalText = string | false | null | undefined;

/** Joins whole sentences. An ideographic full stop includes its own space. */
export function joinSentences(sentences: readonly OptionalText[]): string {
  return sentences.filter(Boolean).join(' ').replaceAll('。 ', '。');
}

/** Joins independent phrases into one screen reader label, with a pause after each. */
export function joinLabel(phrases: readonly OptionalText[]): string {
  return phrases
    .filter(Boolean)
    .join(', ')
    .replace(/([.。।]),/g, '$1');
}
