import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exampleDraft } from '../alerts/examples';
import { applyStatement } from '../alerts/lifecycle/apply';
import { Ledger } from '../alerts/lifecycle/ledger';
import { SEVERITIES } from '../alerts/schema';
import { DEFAULT_SUBSCRIPTIONS } from '../alerts/subscription';
import { HOUR, toIso } from '../time';
import { review } from './whoIsTold';

const START = Date.parse('2027-01-06T00:00:00+05:30');
const livingIn = (district, division = null, changes = {}) => ({
  home: { district, division },
  subscriptions: DEFAULT_SUBSCRIPTIONS.map((each) => ({ ...each, ...changes })),
});
const level = (number) => ({ severity: SEVERITIES[number - 1] });

/** How many notifications each notice brings to a phone that looks `looks[step]` times after it. */
function toldAt(notices, listener, looks = []) {
  let [entries, held] = [[], {}];
  return notices.map((fields, step) => {
    const now = START + step * 3 * HOUR;
    const ledger = new Ledger(entries, now);
    applyStatement(ledger, {
      drafts: [exampleDraft({ issuedAt: toIso(now), ...fields })],
      liftings: [],
    });
    entries = ledger.entries;
    let told = 0;
    for (let look = 0; look < (looks[step] ?? 1); look++) {
      const result = review(
        entries.map(({ alert }) => alert),
        listener,
        JSON.parse(JSON.stringify(held)),
        now,
      );
      held = result.held;
      told += result.tell.length;
    }
    return told;
  });
}

test('3, 2, 3 warns twice, even on a phone that missed the 2', () => {
  expect(toldAt([3, 3, 2, 3].map(level), livingIn('ratnapura'))).toEqual([1, 0, 0, 1]);
  expect(toldAt([3, 2, 3].map(level), livingIn('ratnapura'), [1, 0, 1])).toEqual([1, 0, 1]);
});

test('with no home district, only emergencies are told', () => {
  expect(toldAt([1, 2, 3].map(level), livingIn(null))).toEqual([0, 0, 1]);
});

test('a rise in the home division counts, in a district already at Level 3', () => {
  const notices = [1, 3].map((own) => ({
    ...level(3),
    areas: [{ district: 'ratnapura', division: 'LK9112', name: 'Ratnapura', ...level(own) }],
  }));
  expect(toldAt(notices, livingIn('ratnapura', 'LK9112'))).toEqual([1, 1]);
  expect(toldAt(notices, livingIn('ratnapura'))).toEqual([1, 0]);
});

test('a district added by an update is told, and a split tells nobody twice', () => {
  const rain = (number, ...districts) => ({
    subject: 'weather:heavy_rain',
    category: 'severe_weather',
    districts,
    ...level(number),
  });
  const notices = [rain(2, 'galle'), rain(2, 'galle', 'kandy'), rain(1, 'kandy'), rain(2, 'kandy')];
  expect(toldAt(notices, livingIn('kandy'))).toEqual([0, 1, 0, 1]);
  expect(toldAt(notices, livingIn('galle'))).toEqual([1, 0, 0, 0]);
});

test('however often a phone looks, it is told of each rise at or above its floor, once', () => {
  const step = fc.record({
    number: fc.integer({ min: 1, max: 3 }),
    looks: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 8 }),
      fc.integer({ min: 1, max: 3 }),
      fc.boolean(),
      (steps, floor, atHome) => {
        const listener = livingIn(atHome ? 'ratnapura' : 'galle', null, {
          minSeverity: SEVERITIES[floor - 1],
        });
        const expected = steps.map(({ number }, at) =>
          Number(atHome && number >= floor && number > (steps[at - 1]?.number ?? 0)),
        );
        expect(
          toldAt(
            steps.map(({ number }) => level(number)),
            listener,
            steps.map(({ looks }) => looks),
          ),
        ).toEqual(expected);
      },
    ),
  );
});
