import { z } from 'zod';
import { UsageError } from './errors';

export type Env = Record<string, string | undefined>;

/**
 * Reads the settings that a feature declares. An empty value counts as unset, and a bad one stops
 * the start with its name. Values are never echoed, since some are secrets.
 */
export function readSettings<Shape extends z.ZodRawShape>(
  env: Env,
  shape: Shape,
): z.infer<z.ZodObject<Shape>> {
  const given = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `Bad setting ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new UsageError(lines.join('\n'));
}

/** Names separated by commas or spaces. */
export const listSetting = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const addressSetting = z.url({ protocol: /^https?$/, error: 'expected an http(s) address' });

const wordSetting = <const Word extends string>(
  words: [Word, ...Word[]],
): z.ZodType<Word, string> => z.string().toLowerCase().pipe(z.enum(words));

const SETTINGS = {
  PORT: z.coerce
    .number({ error: 'expected a number from 0 to 65535' })
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z
    .union([z.hostname(), z.ipv6()], { error: 'expected a host name or an IP address' })
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://…')
    .optional(),
  SOURCES: z.string().toLowerCase().pipe(listSetting).default(['all']),
  ROLE: wordSetting(['all', 'api', 'worker']).default('all'),
  TRUST_PROXY: listSetting
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'expected IP addresses or ranges',
        }),
      ),
    )
    .optional(),
  RATE_LIMIT: z.coerce.number({ error: 'expected a number' }).int().positive().default(1200),
  LOG_LEVEL: wordSetting(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

export type Config = z.infer<z.ZodObject<typeof SETTINGS>>;

export function readConfig(env: Env): Config {
  const config = readSettings(env, SETTINGS);
  if (config.ROLE !== 'all' && !config.DATABASE_URL) {
    throw new UsageError('Bad setting ROLE: separate api and worker processes need DATABASE_URL');
  }
  return config;
}
