/** The no-break space keeps the dot from starting a line. */
export const PHRASE_SEPARATOR = "\u00A0· ";

/** "Closed · overdue", leaving out each null phrase. */
export function joinPhrases(phrases: readonly (string | null)[]): string {
  return phrases.filter(Boolean).join(PHRASE_SEPARATOR);
}
