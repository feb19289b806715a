import { alertSchema, type Category, type Hazard } from '@lanka/core/alerts/schema';
import type { Draft } from '@lanka/core/alerts/statement';
import { typedDistrictSchema } from '@lanka/core/places/districts';
import { toIso, toMillis } from '@lanka/core/time';
import { z } from 'zod';
import { Refusal } from '../errors';

const HAZARDS: Record<Category, Hazard> = {
  flood: 'flood',
  landslide: 'landslide',
  reservoir_spill: 'spill',
  severe_weather: 'weather',
  curfew: 'curfew',
};

/** An Alert without what the server gives it. The fields beyond the basic record are optional. */
export const entrySchema = alertSchema
  .omit({
    id: true,
    status: true,
    issuedAt: true,
    revision: true,
    raisedIn: true,
    continues: true,
    drill: true,
  })
  .partial()
  .required({ category: true, severity: true, issuer: true, sourceUrl: true })
  .extend({
    districts: z.array(typedDistrictSchema).min(1),
    replaces: z
      .string()
      .optional()
      .describe('The alert that this one replaces, as an extended curfew does'),
  });

export function draftOfEntry(
  { replaces, ...entry }: z.infer<typeof entrySchema>,
  now: number,
): Omit<Draft, 'subject'> {
  const issuedAt = toIso(now);
  const defaults = {
    hazard: HAZARDS[entry.category],
    basis: 'notice' as const,
    level: null,
    body: {},
    areas: [],
    validUntil: null,
    retireAt: null,
  };
  const draft = { ...defaults, effectiveFrom: issuedAt, ...entry, issuedAt };
  if (
    draft.validUntil &&
    toMillis(draft.validUntil) <= Math.max(now, toMillis(draft.effectiveFrom))
  ) {
    throw new Refusal(400, 'bad_period', 'validUntil has passed, or is not after the start');
  }
  return draft;
}
