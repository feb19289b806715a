import type { LocalText } from '@lanka/core/locales/language';
import type { DistrictId } from '@lanka/core/places/districts';
import table from './data/basins.json';

export interface Basin {
  id: string;
  name: LocalText;
  /** The districts of its flood plain, inferred. Empty for a river that is not in the table. */
  districts: DistrictId[];
}

const RIVER =
  /\b([A-Z][a-z]+) ?([Oo]ya|[Gg]anga|[Rr]iver|[Aa]ru|Basin)\b(?<rest> Sub[- ]*[Bb]asin of (?:the )?\w+ \w+)?/g;
const NOT_A_NAME = /^(The|Following|River|Oya|Ganga|Aru|Sub|Main|All|Major|Flood|Amber|Red)$/;

/** One key for the spellings of a river, gauge or reservoir: Aththanagalu and Attanagalu. */
export function siteKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/([tdk])h/g, '$1')
    .replace(/(.)\1+/g, '$1')
    .replace(/[^a-z]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Notices write "Rajanganaya Reservoir" where the sheet has "Rajangana". */
export function spillSubject(reservoir: string): string {
  return `spill:${siteKey(reservoir.replace(/\b(reservoir|tank)\b/i, '')).replace(/(?<=na)ya$/, '')}`;
}

/** The rivers named in a text, in order. A sub-basin stands for itself, not for its main river. */
export function basinsIn(text: string): Basin[] {
  const named = [...text.matchAll(RIVER)].flatMap(([, name = '', kind = '']) => {
    if (NOT_A_NAME.test(name)) return [];
    const known = (table as Basin[]).find(
      (each) => siteKey(each.name.en?.split(' ')[0] ?? '') === siteKey(name),
    );
    return known ?? { id: siteKey(name), name: { en: `${name} ${kind}` }, districts: [] };
  });
  return [...new Map(named.map((basin) => [basin.id, basin])).values()];
}
