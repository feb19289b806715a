import type { Area } from '@lanka/core/alerts/schema';
import type { DistrictId } from '@lanka/core/places/districts';
import { findDivision } from '@lanka/core/places/divisionNames';
import { districtsIn, namesIn } from '../printed/places';

export interface FloodPlaces {
  districts: DistrictId[];
  areas: Omit<Area, 'severity'>[];
}

const NAMED_DISTRICTS =
  /(?:[A-Z][\w-]+(?:, | and |, and | ))+[Dd]istricts?\b|districts of (?:[A-Z][\w-]+(?:, and | and |, | )?)+/g;
/** A river or reservoir that shares its name with a division. */
const NOT_A_DIVISION =
  /(?:[A-Z]\w+ (?:Oya )?(?:Reservoir|[Bb]asin|River|Ganga(?! Ihala))|Colombo ?0?7)\b/g;

/** The districts and DS divisions that a notice's English body names. */
export function floodPlaces(body: string, floodPlain: DistrictId[]): FloodPlaces {
  const stated = districtsIn((body.match(NAMED_DISTRICTS) ?? []).join(', '));
  const likely = [...stated, ...floodPlain];
  const lists = body
    .split(/(?<=[a-z]{2}\.) ?(?=[A-Z])/)
    .filter((sentence) => /divisional|\bDS\b|D\.S/i.test(sentence))
    .join(', ')
    .replace(NAMED_DISTRICTS, ',')
    .replace(NOT_A_DIVISION, ',')
    .replace(/\b(?:[a-z]+|The|Divisional|Secretariat)\b/g, ',');
  const areas = namesIn(
    lists,
    4,
    (name) => findDivision(name, likely) ?? (name.endsWith(' Oya') ? null : findDivision(name)),
  ).map(({ name, found }) => ({ district: found.district, division: found.code, name }));
  return {
    districts: [...new Set([...stated, ...areas.map((area) => area.district)])],
    areas: [...new Map(areas.map((area) => [area.division, area])).values()],
  };
}
