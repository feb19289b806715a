import { oneLine } from './times';

/** Sinhala and Tamil, and the marks of the legacy fonts in which letterheads print them. */
const OTHER_SCRIPT = /[\u0b80-\u0bff\u0d80-\u0dff]|[a-z];[a-z]|[¾ßïú]/i;

/** A document's English lines as one line. Its other scripts extract garbled and are never shown. */
export function englishOf(text: string): string {
  const lines = text.replace(/[\ue000-\uf8ff]/g, '•').split(/[\r\n]/);
  const kept = lines.flatMap((line) => {
    const words = line.split(' ');
    const foreign = words.map((word) => OTHER_SCRIPT.test(word));
    if (!foreign.includes(true)) return words;
    const ends = [
      words.slice(0, foreign.indexOf(true)),
      words.slice(foreign.lastIndexOf(true) + 1),
    ];
    // Some legacy-font words are plain small letters, so an end counts only with a sign of English.
    return ends
      .filter((end) => /\b(?:[A-Z][A-Za-z]{2,}|the|and|of|in|to)\b/.test(end.join(' ')))
      .flat();
  });
  return oneLine(kept.join(' '));
}
