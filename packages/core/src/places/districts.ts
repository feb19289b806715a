import { z } from 'zod';
import type { Language, Translated } from '../locales/language';
import table from './data/districts.json';
import { foldName } from './fold';

// prettier-ignore
export const DISTRICT_IDS = [
  'ampara', 'anuradhapura', 'badulla', 'batticaloa', 'colombo', 'galle', 'gampaha', 'hambantota',
  'jaffna', 'kalutara', 'kandy', 'kegalle', 'kilinochchi', 'kurunegala', 'mannar', 'matale',
  'matara', 'monaragala', 'mullaitivu', 'nuwara-eliya', 'polonnaruwa', 'puttalam', 'ratnapura',
  'trincomalee', 'vavuniya',
] as const;

export const districtIdSchema = z.enum(DISTRICT_IDS);
export type DistrictId = z.infer<typeof districtIdSchema>;

export interface Point {
  lat: number;
  lon: number;
}

export interface District {
  id: DistrictId;
  name: Translated;
  /** Other spellings seen in print, in any script. */
  variants: string[];
  province: string;
  /** The key of this district in the boundary data's source. */
  hasc: string;
  coastal: boolean;
  town: Point & { elevationM: number };
  centre: Point;
}

export const DISTRICTS = table as District[];

const BY_ID = Object.fromEntries(DISTRICTS.map((each) => [each.id, each]));

const BY_SPELLING = new Map(
  DISTRICTS.flatMap(({ id, name, variants }) =>
    [...Object.values(name), ...variants].map((spelling) => [foldName(spelling), id] as const),
  ),
);

export function district(id: DistrictId): District {
  return BY_ID[id] as District;
}

export function districtName(id: DistrictId, language: Language): string {
  return district(id).name[language];
}

/** The district with this id or name, in any script. Never fuzzy: Matale is not Matara. */
export function findDistrict(text: string): DistrictId | null {
  return BY_SPELLING.get(foldName(text)) ?? null;
}

/** A district as a person types it, in a query or a command. */
export const typedDistrictSchema = z.string().transform((text, context) => {
  const id = findDistrict(text);
  if (!id) context.addIssue(`"${text.slice(0, 40)}" is not one of the 25 districts`);
  return id ?? z.NEVER;
});
