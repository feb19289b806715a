import { DISTRICT_IDS, findDistrict, type DistrictId } from '@lanka/core/places/districts';
import { foldName } from '@lanka/core/places/fold';
import { PROVINCES } from '@lanka/core/places/provinces';

/** Walks through a text and gives each name in it, trying the longest first. */
export function namesIn<T>(
  text: string,
  mostWords: number,
  find: (name: string) => T | null | undefined,
): { name: string; found: T }[] {
  const names = [];
  for (const clause of text.split(/[,;:•()]/)) {
    const words = clause.split(/[^A-Za-z]+/).filter(Boolean);
    for (let at = 0; at < words.length; at++) {
      for (let count = Math.min(mostWords, words.length - at); count > 0; count--) {
        const name = words.slice(at, at + count).join(' ');
        const found = find(name);
        if (!found) continue;
        names.push({ name, found });
        at += count - 1;
        break;
      }
    }
  }
  return names;
}

export function districtsIn(text: string): DistrictId[] {
  return [...new Set(namesIn(text, 2, findDistrict).map(({ found }) => found))];
}

/** The districts of a list such as "Uva and North-western provinces and Kandy district". */
export function districtsAndProvincesIn(text: string): DistrictId[] {
  const listed = text.slice(0, text.toLowerCase().lastIndexOf('province') + 1);
  const provinces = namesIn(listed.replace(/\w+ slopes?/gi, ''), 2, (name) =>
    PROVINCES.find((province) => foldName(province.name.en) === foldName(name)),
  );
  const named = new Set([
    ...provinces.flatMap(({ found }) => found.districts),
    ...districtsIn(text),
  ]);
  return DISTRICT_IDS.filter((id) => named.has(id));
}
