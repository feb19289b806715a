import type { Translated } from '../locales/language';
import table from './data/provinces.json';
import { DISTRICTS, type DistrictId } from './districts';

export interface Province {
  id: string;
  name: Translated;
  districts: DistrictId[];
}

export const PROVINCES: Province[] = table.map((province) => ({
  ...province,
  districts: DISTRICTS.filter((each) => each.province === province.id).map((each) => each.id),
}));
