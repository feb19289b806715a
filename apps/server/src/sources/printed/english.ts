import { oneLine } from './times';

/** Sinhala and Tamil, and the marks of the legacy fonts in which letterheads print them. */
const OTHER_SCRIPT = /[\u0b80-\u0bff\u0d80-\u0dff]|[a-z];[a-z]|[¾ßïú]/i;

/** A document's English lines as one line. Its other scripts extract garbled and are never shown. */
export function englishOf(text: string): string {
  const lines = text.replace(/[\ue000-\uf8ff]/g, '•').split('\n');
  const kept = lines.flatMap((line) => {
    const words = line.split(' ');
    const foreign = words.map((word) => OTHER_SCRIPT.test(word));
    if (!foreign.includes(true)) return words;
    const ends = [
      words.slice(0, foreign.indexOf(true)),
      words.slice(foreign.lastIndexOf(true) + 1),
    ];
    return ends.filter((end) => /[A-Za-z]{3}/.test(end.join(''))).flat();
  });
  return oneLine(kept.join(' '));
}
