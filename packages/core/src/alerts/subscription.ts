import { z } from 'zod';
import { districtIdSchema, DISTRICT_IDS } from '../places/districts';
import { CATEGORIES, categorySchema, severitySchema } from './schema';

export const subscriptionSchema = z.object({
  id: z.uuid().optional(),
  category: categorySchema,
  districtScope: z.enum(['home', 'selected', 'all']),
  districts: z.array(districtIdSchema).max(DISTRICT_IDS.length),
  minSeverity: severitySchema,
  enabled: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** Every category, for the home district, from advisories up. */
export const DEFAULT_SUBSCRIPTIONS: Subscription[] = CATEGORIES.map((category) => ({
  category,
  districtScope: 'home',
  districts: [],
  minSeverity: 'advisory',
  enabled: true,
}));
