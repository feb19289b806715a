import type { Translated } from '../locales/language';
import table from './data/divisions.json';
import type { DistrictId, Point } from './districts';

/** A Divisional Secretariat (DS) division, at the centre of its area. */
export interface Division extends Point {
  /** The census code, such as `LK9112`. */
  code: string;
  district: DistrictId;
  name: Translated;
  /** Other English spellings. */
  variants?: string[];
}

export const DIVISIONS = table as Division[];

const BY_CODE = new Map(DIVISIONS.map((each) => [each.code, each]));

export function divisionByCode(code: string): Division | undefined {
  return BY_CODE.get(code);
}

export function divisionsOf(district: DistrictId): Division[] {
  return DIVISIONS.filter((each) => each.district === district);
}
