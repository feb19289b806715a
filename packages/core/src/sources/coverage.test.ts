import { expect, test } from 'vitest';
import { CATEGORIES } from '../alerts/schema';
import { MINUTE, toIso } from '../time';
import { coverage } from './coverage';
import type { SourceStatus } from './schema';

const NOW = Date.parse('2027-01-06T16:30:00+05:30');

function source(fields: Partial<SourceStatus>): SourceStatus {
  const times = { lastSuccessAt: toIso(NOW), staleAt: toIso(NOW + 10 * MINUTE) };
  const names = { id: 's', name: 'S', topic: 'alerts' };
  return { ...names, ...times, categories: [], state: 'ok', problem: null, unread: [], ...fields };
}

test('a category is watched only while all its running sources are fresh and read', () => {
  const notice = { id: '1', source: 's', url: 'https://a.lk', seenAt: toIso(NOW), tsunami: false };
  const lastSuccessAt = toIso(NOW - 60 * MINUTE);
  const sources = [
    source({ categories: ['flood', 'reservoir_spill'], state: 'degraded' }),
    source({ categories: ['flood'], state: 'stale', lastSuccessAt }),
    source({ categories: ['landslide'], state: 'degraded', unread: [notice] }),
    source({ categories: ['severe_weather'], state: 'off' }),
  ];
  expect(coverage(sources, CATEGORIES, NOW)).toEqual({
    watched: ['reservoir_spill'],
    stale: ['flood'],
    staleSince: lastSuccessAt,
    unmonitored: ['severe_weather', 'curfew'],
    unread: [notice],
  });
});

test('a source goes stale by the clock', () => {
  const found = coverage([source({ categories: ['flood'] })], ['flood'], NOW + 10 * MINUTE);
  expect(found).toMatchObject({ watched: [], stale: ['flood'] });
});
