/** The text without what PostgreSQL refuses: NUL, and half of a surrogate pair. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}
