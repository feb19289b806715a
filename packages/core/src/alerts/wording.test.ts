import { expect, test } from 'vitest';
import { issuerName } from '../locales/issuers';
import { LANGUAGES } from '../locales/language';
import { HOUR, toIso } from '../time';
import { alertAdvice } from './advice';
import { exampleDraft } from './examples';
import { alertSummary, shareText } from './message';
import { hazardSchema, SEVERITIES, type Alert } from './schema';
import { alertKind, alertPlaces, alertReading, alertTimes, alertValidity } from './wording';

const NOW = Date.parse('2027-01-06T16:30:00+05:30');
const inHours = (hours: number) => toIso(NOW + hours * HOUR);

function alert(fields: Partial<Alert> = {}): Alert {
  const draft = exampleDraft({ issuedAt: inHours(-0.5) });
  return { ...draft, id: 'a', title: {}, status: 'active', revision: 1, raisedIn: 1, ...fields };
}

test.each([
  [{}, 'Until 4:00 pm tomorrow'],
  [{ validUntil: null, retireAt: inHours(72) }, 'No end time given'],
  [
    { effectiveFrom: inHours(5.5) },
    'Not yet in force: starts 10:00 pm today · Until 4:00 pm tomorrow',
  ],
  [{ issuedAt: inHours(0.2), effectiveFrom: inHours(0.2) }, 'Until 4:00 pm tomorrow'],
  [{ validUntil: inHours(-0.25) }, 'Expired 4:15 pm today'],
  [{ validUntil: null, retireAt: inHours(-0.25) }, 'Not updated since. This is not an all-clear'],
  [{ status: 'cancelled' as const, validUntil: inHours(-0.25) }, 'Cancelled'],
])('validity of %o reads "%s"', (fields, expected) => {
  expect(alertValidity(alert(fields), 'en', NOW)).toBe(expected);
});

test('a gauge is worded as a reading, and as silent after 6 hours', () => {
  const measurement = { value: 7.5, unit: 'm', at: inHours(-1), trend: 'rising' } as const;
  const gauge = alert({ basis: 'reading', validUntil: null, measurement });
  expect(alertReading(gauge, 'en', NOW)).toBe('Reading: 7.50 m, rising');
  expect(alertTimes(gauge, 'en', NOW)).toBe('Recorded 3:30 pm today');
  expect(alertReading(gauge, 'en', NOW + 6 * HOUR)).toBe(
    'No reading since 3:30 pm today, when it was 7.50 m',
  );
  expect(shareText(gauge, 'en', NOW)).toContain('not an official warning');
});

test('the home district is named even among many', () => {
  const wide = alert({ districts: ['ampara', 'badulla', 'colombo', 'galle', 'kandy', 'matara'] });
  const home = { district: 'matara', division: null } as const;
  expect(alertPlaces(wide, 'en', { home })).toBe('Matara, Ampara, Badulla and 3 more');
  expect(shareText(wide, 'en', NOW)).toContain('Ampara, Badulla, Colombo, Galle, Kandy, Matara');
});

test('a summary gives the action for the reader’s own division', () => {
  const area = {
    district: 'ratnapura',
    division: 'LK9112',
    name: 'x',
    severity: 'advisory',
  } as const;
  const summary = alertSummary(alert({ severity: 'emergency', areas: [area] }), 'en', NOW, area);
  expect(summary).toMatch(/^Ratnapura: Level 1\n.*\nWatch slopes.*\nUntil 7 January, 4:00 pm$/);
});

test('a drill is marked, and an ended alert is shared without advice', () => {
  expect(alertKind(alert({ drill: true }), 'en', NOW)).toBe('Drill · Advisory · Landslide');
  expect(shareText(alert({ drill: true }), 'en', NOW)).toMatch(/^DRILL/);
  expect(shareText(alert({ status: 'cancelled' }), 'en', NOW)).not.toMatch(/Watch slopes|117/);
});

test('every hazard and level has advice and whole text in each language', () => {
  for (const hazard of hazardSchema.options) {
    for (const severity of SEVERITIES) {
      for (const language of LANGUAGES) {
        const each = alert({ hazard, severity, sourceUrl: '' });
        expect(alertAdvice(each, language).length).toBeGreaterThan(0);
        const text = shareText(each, language, NOW);
        expect(text).not.toMatch(language === 'en' ? /{{|undefined|today|tomorrow/ : /{{|[a-z]/i);
      }
    }
  }
});

test('an unknown issuer keeps its own name', () => {
  expect(issuerName('District Secretary, Galle', 'si')).toBe('District Secretary, Galle');
});
