import { distance } from 'fastest-levenshtein';
import type { DistrictId } from './districts';
import { DIVISIONS, type Division } from './divisions';
import { foldName } from './fold';

/** Removes what English spellings of Sinhala and Tamil names disagree on. */
function soundOf(name: string): string {
  return foldName(name)
    .replace(/([tdkgb])h/g, '$1')
    .replace(/w/g, 'v')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/(.)\1+/g, '$1');
}

const SPELLINGS = DIVISIONS.flatMap((division) =>
  [division.name.en, ...(division.variants ?? [])].flatMap((name) => {
    // Notices shorten "Matara Four Gravets" and "Laggala-Pallegama", and use either half of a pair.
    const short = name
      .split(/ Four Gravets| Town| Korale|[-/(),]| and | & /)
      .filter((part) => part.length > 4);
    return [name, ...short].map((each) => ({
      division,
      sound: soundOf(each),
      whole: each === name,
    }));
  }),
);

/**
 * The division that a printed name means, or null when none or several fit. A misspelling is
 * forgiven only inside the given districts, where few names compete.
 */
export function findDivision(
  name: string,
  districts?: DistrictId[],
  match: 'near' | 'exact' = 'near',
): Division | null {
  const sound = soundOf(name);
  const slips = districts && match === 'near' ? Math.min(2, Math.floor((sound.length - 2) / 4)) : 0;
  const fits = SPELLINGS.filter(({ division }) => districts?.includes(division.district) ?? true)
    .filter((each) => Math.abs(each.sound.length - sound.length) <= slips)
    .map((each) => ({ ...each, cost: distance(each.sound, sound) + (each.whole ? 0 : 0.5) }))
    .filter(({ cost }) => cost < slips + 1)
    .sort((a, b) => a.cost - b.cost);
  const [best] = fits;
  const tied = fits.some((each) => each.cost === best?.cost && each.division !== best.division);
  return best && !tied ? best.division : null;
}
