import { z } from 'zod';
import { addressSetting, readSettings } from '../config';
import type { Context } from '../context';
import { describeError, UsageError } from '../errors';
import type { Source } from './source';

export interface PlacedSource {
  source: Source;
  /** Null when the source is switched off or has no address. */
  address: string | null;
}

function addressOf(source: Source, { env, drill }: Context): string | undefined {
  const schema = source.checkAddress ? z.string() : addressSetting;
  const address = readSettings(env, { [source.setting]: schema.optional() })[source.setting];
  try {
    if (address) source.checkAddress?.(address);
  } catch (error) {
    throw new UsageError(`Bad setting ${source.setting}: ${describeError(error)}`);
  }
  return address ?? (drill ? undefined : source.defaultAddress);
}

/**
 * Applies `SOURCES`: `all`, `none`, or ids and topics, each of which `-` switches off instead.
 * `alerts,currency` polls only those, and `-news` everything else.
 */
export function placeSources(sources: Source[], context: Context): PlacedSource[] {
  const words = context.config.SOURCES;
  const known = ['all', 'none', ...new Set(sources.flatMap(({ id, topic }) => [topic, id]))];
  const unknown = words.find((word) => !known.includes(word.replace(/^-/, '')));
  if (unknown)
    throw new UsageError(`Bad setting SOURCES: "${unknown}" is not one of ${known.join(', ')}`);

  const onlyExclusions = words.every((word) => word.startsWith('-'));
  return sources.map((source) => {
    const names = [source.id, source.topic, 'all'];
    const wanted = onlyExclusions || names.some((name) => words.includes(name));
    const on = wanted && !names.some((name) => words.includes(`-${name}`));
    const address = addressOf(source, context);
    return { source, address: (on && address) || null };
  });
}
