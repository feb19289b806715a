import { z } from 'zod';

/** A query parameter that may be missing or blank, as in `?district=&category=`. */
export function optionalQuery<T>(
  schema: z.ZodType<T, string>,
): z.ZodOptional<z.ZodType<T | undefined, string>> {
  return z
    .string()
    .max(200)
    .transform((text): string | undefined => text.trim() || undefined)
    .pipe(schema.optional())
    .optional();
}
