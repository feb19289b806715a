import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { readingSchema } from './gauges/readings';
import { readSheet } from './reservoirs/sheet';

const read = (name) =>
  readFileSync(join(PACKAGE_ROOT, '../shared/sources/floods-landslides', name), 'utf8');

test('the real sheet gives its large and alarming spills, in their districts', () => {
  const notable = JSON.parse(read('reservoirs/sheet-expected.json')).spilling.filter(
    ({ cusecs, impact }) => cusecs >= 1000 || impact === 'Alert',
  );
  const { drafts } = readSheet(
    read('reservoirs/sheet-2026-11-15.csv'),
    'https://publisher.example/sheet',
  );
  expect(
    drafts.map(({ site, districts, issuedAt }) => [site.en, ...districts, issuedAt.slice(0, 10)]),
  ).toEqual(notable.map(({ reservoir, district, date }) => [reservoir, district, date]));
});

test('a real row of the gauge layer is a reading', () => {
  expect(
    readingSchema.parse(JSON.parse(read('gauges/arcgis-one-row-all-fields.json'))),
  ).toMatchObject({ gauge: 'Dunamale', water_level: 4.88 });
});
