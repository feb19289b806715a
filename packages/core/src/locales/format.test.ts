import { afterEach, expect, test, vi } from 'vitest';
import { fromWallTime, toIso } from '../time';
import { defineCatalog } from './catalog';
import { formatAgo, formatDate, formatNumber, formatWhen } from './format';
import { pickText } from './language';

const now = Date.parse('2027-01-06T23:30:00+05:30');

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'times are Sri Lankan on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatWhen('2027-01-06T19:00:00Z', now, 'en')).toBe('12:30 am tomorrow');
    expect(formatWhen('2027-01-06T10:30:00Z', now, 'ta')).toBe('இன்று 16:00');
    expect(formatWhen('2027-03-28T01:30:00Z', now, 'si')).toBe('මාර්තු 28, 07:00');
    expect(formatDate('2027-04-01', 'en')).toBe('1 April 2027');
  },
);

test('formatting needs neither PluralRules nor RelativeTimeFormat', () => {
  vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat });
  const text = defineCatalog({
    day_one: { en: '{{count}} day', si: 'දින {{count}}', ta: '{{count}} நாள்' },
    day_other: { en: '{{count}} days', si: 'දින {{count}}', ta: '{{count}} நாட்கள்' },
  });
  expect(text('en')('day', { count: 1 })).toBe('1 day');
  expect(text('ta')('day', { count: 3 })).toBe('3 நாட்கள்');
  expect(formatAgo(now - 300_000, now, 'en')).toBe('5 min ago');
  expect(formatNumber(1234567.5, 2)).toBe('1,234,567.50');
});

test('outside text stays text, joiners included', () => {
  const text = defineCatalog({ hi: { en: '[{{name}}]', si: '{{name}}', ta: '{{name}}' } });
  const name = '<b>{{name}} $t(hi) $& ප්\u200dර';
  expect(text('en')('hi', { name })).toBe(`[${name}]`);
});

test('missing text falls back to English and says so', () => {
  expect(pickText({ en: 'Rain', si: 'වැසි' }, 'ta')).toEqual({ text: 'Rain', language: 'en' });
  expect(pickText({}, 'ta')).toBeNull();
});

test('an impossible date is refused, not rolled over', () => {
  expect(fromWallTime({ year: 2026, month: 11, day: 31 })).toBeNull();
  expect(toIso(fromWallTime({ year: 2026, month: 11, day: 30, hour: 16 }))).toBe(
    '2026-11-30T16:00:00+05:30',
  );
});
