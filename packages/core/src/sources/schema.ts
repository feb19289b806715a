import { z } from 'zod';
import { categorySchema, webAddressSchema } from '../alerts/schema';
import { instantSchema } from '../time';

/** A document that looks like a warning and could not be read. */
export const unreadNoticeSchema = z.object({
  id: z.string(),
  source: z.string(),
  url: webAddressSchema,
  seenAt: instantSchema,
  tsunami: z.boolean(),
});
export type UnreadNotice = z.infer<typeof unreadNoticeSchema>;

/** One entry of `GET /sources`. */
export const sourceStatusSchema = z.object({
  id: z.string(),
  name: z.string(),
  topic: z.string().describe('The part of the app that it feeds: alerts, weather, news…'),
  categories: z.array(categorySchema),
  state: z
    .enum(['ok', 'degraded', 'stale', 'off'])
    .describe('degraded: read lately, but its last poll failed or a notice is unread'),
  lastSuccessAt: instantSchema.nullable(),
  staleAt: instantSchema.nullable().describe('When the last success stops counting as recent'),
  problem: z.string().nullable(),
  unread: z.array(unreadNoticeSchema),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

/** The reply of `GET /health`. */
export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('degraded: the database cannot be reached'),
  version: z.string(),
  drill: z.boolean().describe('True for the demo, whose content is made up'),
});
export type Health = z.infer<typeof healthSchema>;
