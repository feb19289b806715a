import { SEVERITIES } from '@lanka/core/alerts/schema';
import type { Draft, Statement } from '@lanka/core/alerts/statement';
import type { DistrictId } from '@lanka/core/places/districts';
import { findDivision } from '@lanka/core/places/divisionNames';
import { DAY, HOUR, toIso } from '@lanka/core/time';
import { z } from 'zod';
import { basinsIn, siteKey } from '../flood/basins';
import stations from './data/stations.json';

const threshold = z.number().nullable();

export const readingSchema = z.object({
  gauge: z.string().trim(),
  basin: z.string().nullable(),
  water_level: z.number(),
  CreationDate: z.number(),
  alertpull: threshold,
  minorpull: threshold,
  majorpull: threshold,
});
type Reading = z.infer<typeof readingSchema>;

/** By station: its last reading, that reading's rank, and the rank that its alert holds (0: none). */
export type GaugeStates = Record<string, { at: number; value: number; seen: number; held: number }>;

const LEVELS = ['Alert', 'Minor flood', 'Major flood'];

function rankOf({ water_level: level, alertpull, minorpull, majorpull }: Reading): number {
  return [alertpull, minorpull, majorpull].findLastIndex((mark) => mark && level >= mark) + 1;
}

function draftOf(
  reading: Reading,
  held: number,
  before: number | undefined,
  sourceUrl: string,
): Draft {
  const { gauge, water_level: value, CreationDate: time } = reading;
  const station = stations.find(({ name }) => siteKey(name) === siteKey(gauge));
  const [basin] = basinsIn(reading.basin ?? '');
  const districts = (station?.districts as DistrictId[] | undefined) ?? basin?.districts ?? [];
  const place = {
    en: gauge,
    si: gauge,
    ta: gauge,
    ...findDivision(gauge, districts, 'exact')?.name,
  };
  const { en, si, ta } = basin?.name ?? {};
  const change = Math.sign(value - (before ?? NaN));
  const at = toIso(time);
  return {
    subject: `gauge:${siteKey(gauge)}`,
    basin: basin?.id,
    category: 'flood',
    hazard: 'river_level',
    basis: 'reading',
    severity: SEVERITIES[held - 1] ?? 'advisory',
    level: LEVELS[held - 1] ?? null,
    site: {
      en: en ? `${en}, ${gauge}` : gauge,
      si: si && `${si}, ${place.si}`,
      ta: ta && `${ta}, ${place.ta}`,
    },
    measurement: {
      value,
      unit: station?.unit === 'ft' ? 'ft' : 'm',
      at,
      trend: (['falling', 'steady', 'rising'] as const)[change + 1],
    },
    body: {},
    issuer: 'Irrigation Department',
    districts,
    areas: [],
    issuedAt: at,
    effectiveFrom: at,
    validUntil: null,
    // Gauges go silent at the peak of a flood, so silence at flood level is not taken as safe.
    retireAt: toIso(time + (held > 1 ? 7 * DAY : 6 * HOUR)),
    sourceUrl,
  };
}

/**
 * Folds new readings into the stations' states, and says where each station now stands. A level
 * falls only after two readings, since single rows are mistyped.
 */
export function followGauges(
  known: GaugeStates,
  readings: Reading[],
  sourceUrl: string,
): { states: GaugeStates; statement: Statement } {
  const states = { ...known };
  const latest = new Map<string, { reading: Reading; held: number; before?: number }>();
  for (const reading of readings.toSorted((a, b) => a.CreationDate - b.CreationDate)) {
    const key = siteKey(reading.gauge);
    const before = states[key];
    if (before && reading.CreationDate <= before.at) continue;
    const seen = rankOf(reading);
    const held = Math.max(seen, before?.seen ?? 0);
    states[key] = { at: reading.CreationDate, value: reading.water_level, seen, held };
    latest.set(key, { reading, held, before: before?.value });
  }

  const statement: Statement = { drafts: [], liftings: [] };
  for (const [key, { reading, held, before }] of latest) {
    if (held > 0) statement.drafts.push(draftOf(reading, held, before, sourceUrl));
    else if (known[key]?.held)
      statement.liftings.push({
        at: toIso(reading.CreationDate),
        basis: 'reading',
        subject: `gauge:${key}`,
      });
  }
  return { states, statement };
}
