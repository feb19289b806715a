import { DISTRICTS } from '@lanka/core/places/districts';
import { divisionsOf } from '@lanka/core/places/divisions';
import { MINUTE, toIso } from '@lanka/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bulletinText, capMessage, floodText } from '../../demo/notices';
import { landslidePdf } from '../../demo/pdf';
import { readDocument } from './read';

const NOW = Date.parse('2027-01-06T16:00:00+05:30');
const read = (content, postedAt = null) =>
  readDocument({
    source: 'test',
    url: 'https://publisher.example/a',
    bytes: Buffer.from(content),
    postedAt,
  });

test('a notice of any minute reads the same wherever its lines break', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(bulletinText, floodText),
      fc.nat(500_000),
      fc.integer({ min: 2, max: 30 }),
      async (write, minutes, every) => {
        const time = NOW + minutes * MINUTE;
        const broken = write(time)
          .split(/\s+/)
          .map((word, at) => word + (at % every ? ' ' : '\r\n'))
          .join('');
        const verdict = await read(broken);
        expect(verdict).toEqual(await read(write(time)));
        expect(verdict.drafts).toMatchObject([
          { issuedAt: toIso(time), validUntil: toIso(time + 1440 * MINUTE) },
        ]);
      },
    ),
  );
});

test('any division in any column gets its own code and that column’s level', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...DISTRICTS),
      fc.nat(),
      fc.integer({ min: 1, max: 3 }),
      async ({ id, name }, pick, level) => {
        const division = divisionsOf(id)[pick % divisionsOf(id).length];
        const verdict = await read(
          await landslidePdf(NOW, [[name.en, ...Array(level - 1).fill(''), division.name.en]]),
        );
        expect(verdict.drafts).toMatchObject([{ level: `Level ${level}`, districts: [id] }]);
        expect(verdict.drafts[0].areas.map((area) => area.division)).toContain(division.code);
      },
    ),
    { numRuns: 25 },
  );
});

test('an end before the start reads as no end time, and retires after a day', async () => {
  const { drafts } = await read(bulletinText(NOW).replace('7 January', '5 January'));
  expect(drafts).toMatchObject([{ validUntil: null, retireAt: '2027-01-07T16:00:00+05:30' }]);
});

test('last year’s number on a notice posted today does not make it expire', async () => {
  expect((await read(bulletinText(NOW).replaceAll('2027', '2026'), NOW)).drafts).toMatchObject([
    { issuedAt: toIso(NOW) },
  ]);
});

test('Green and a CAP Cancel lift, and a CAP exercise does nothing', async () => {
  expect((await read(bulletinText(NOW).replace('Amber', 'Green'))).kind).toBe('withdrawal');
  expect((await read(capMessage(NOW).replace('>Alert<', '>Cancel<'))).kind).toBe('withdrawal');
  expect((await read(capMessage(NOW).replace('Actual', 'Exercise'))).kind).toBe('not an alert');
});

test('a tsunami threat is an emergency on every coast, and an unread bulletin says what it is', async () => {
  const { drafts } = await read(
    'TSUNAMI WARNING Issued at: 06/01/2027 11:19 AM Move away from the coast.',
  );
  expect(drafts).toMatchObject([
    { category: 'severe_weather', severity: 'emergency', districts: { length: 14 } },
  ]);
  expect(await read('Tsunami bulletin 03')).toMatchObject({ kind: 'unreadable', tsunami: true });
});

test.each([
  'This earthquake does not pose a tsunami threat.',
  'From the National Tsunami Warning Centre.',
  'TSUNAMI WARNING. This is a test.',
])('"%s" raises no tsunami alarm', async (words) => {
  expect((await read(`Issued at: 06/01/2027 11:19 AM ${words}`)).kind).toBe('unreadable');
});

test('a flood notice whose date stands apart from its reference is still dated', async () => {
  const text = `2027.01.07\r${floodText(NOW).replace('(V) ', '(V) Your No. Date ')}`;
  expect((await read(text)).drafts).toMatchObject([{ issuedAt: toIso(NOW), areas: { length: 3 } }]);
});
