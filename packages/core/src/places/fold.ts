/** A name without its case, spaces, punctuation and zero-width joiners, for matching only. */
export function foldName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9\u0d80-\u0dff\u0b80-\u0bff]/g, '');
}
