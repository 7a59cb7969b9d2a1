/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one announcement for screen readers. */
export function joinSentences(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Returns "1 tour" or "3 tours". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}
