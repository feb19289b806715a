import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { foldName } from '@lanka/core/places/fold';
import { expect, test } from 'vitest';
import { PACKAGE_ROOT } from '../../paths';
import { readNoticeFile } from './command';

const WATER = join(PACKAGE_ROOT, '../shared/sources/floods-landslides');
const WEATHER = join(WATER, '../weather-warnings');
const labelsIn = (folder) => JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
const names = (list) => [...new Set(list.map(foldName))].sort();
const SEVERITY = { 1: 'advisory', 2: 'warning', 3: 'emergency' };

test.each(labelsIn(WATER).notices)('$file', async (label) => {
  const { kind, alerts, verdict } = await readNoticeFile(join(WATER, label.file));
  if (label.mayBeUnreadable && kind === 'unreadable') return expect(alerts).toEqual([]);
  expect(kind, verdict.reason).toBe(label.kind);
  if (kind === 'withdrawal') {
    expect(verdict.liftings.map(({ basin, at }) => [basin ?? 'early-advisory', at])).toEqual(
      label.cancels.map((id) => [id, label.issuedAt]),
    );
  }
  if (kind !== 'alert') return;

  const own = alerts.filter((alert) => alert.category === label.category);
  for (const alert of own)
    expect(alert).toMatchObject({ issuedAt: label.issuedAt, validUntil: label.validUntil });
  expect(names(own.flatMap((alert) => alert.districts))).toEqual(
    names(Object.keys(label.districts)),
  );
  for (const [district, { severity, divisions }] of Object.entries(label.districts)) {
    const alert = own.find((each) => each.districts.includes(district));
    const printed = (level) =>
      names(
        alert.areas
          .filter((area) => area.district === district && area.severity === level)
          .map((area) => area.name),
      );
    expect(alert.severity, district).toBe(severity);
    if (label.category === 'landslide') {
      for (const level of [1, 2, 3])
        expect(printed(SEVERITY[level]), district).toEqual(names(divisions[level] ?? []));
    } else if (label.districtsFrom === 'text')
      expect(printed(severity), district).toEqual(names(divisions));
  }
  const spills = alerts.filter((alert) => alert.category === 'reservoir_spill');
  expect(
    spills.map(({ site, measurement }) => ({ reservoir: site.en, cusecs: measurement.value })),
  ).toEqual(label.spill ? [label.spill] : []);
});

test.each(Object.entries(labelsIn(WEATHER)).filter(([, label]) => label.expected))(
  '%s',
  async (file, { expected }) => {
    const { kind, alerts } = await readNoticeFile(join(WEATHER, file));
    expect(kind).toBe(expected.result === 'alert' ? 'alert' : 'not an alert');
    if (kind !== 'alert') return;
    const { severity, issuedAt, validUntil, districts, districtsAlsoAcceptable = [] } = expected;
    expect(alerts).toMatchObject([
      {
        severity,
        issuedAt,
        validUntil,
        id: expect.stringContaining(`weather:${expected.hazard}:`),
      },
    ]);
    expect(alerts[0].districts.filter((each) => !districtsAlsoAcceptable.includes(each))).toEqual(
      districts.toSorted(),
    );
  },
);

test('every unlabelled landslide notice is read, and 99% of its division names resolve', async () => {
  const folder = join(WATER, 'landslide-unlabelled');
  const readings = await Promise.all(
    readdirSync(folder).map((file) => readNoticeFile(join(folder, file))),
  );
  expect(
    readings
      .filter(({ kind }) => kind !== 'alert')
      .map(({ file, verdict }) => `${file}: ${verdict.reason}`),
  ).toEqual([]);
  const areas = readings.flatMap(({ alerts }) => alerts.flatMap((alert) => alert.areas));
  const unresolved = areas
    .filter((area) => !area.division)
    .map(({ district, name }) => `${district}/${name}`);
  console.log(`${areas.length - unresolved.length} of ${areas.length} names resolve`);
  expect(unresolved.length / areas.length, String(unresolved)).toBeLessThanOrEqual(0.01);
});
