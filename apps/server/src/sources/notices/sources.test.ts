import { DAY, HOUR, MINUTE } from '@lanka/core/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { noticesDrill } from '../../demo/drills/notices';
import { waterDrill } from '../../demo/drills/water';
import { landslidePdf } from '../../demo/pdf';
import { gaugeLayer, reportList } from '../../demo/publishers';
import { startStandIn } from '../../demo/standIn';
import { startTestServer, testClock } from '../../testing/server';

const clock = testClock('2027-01-06T16:00:00+05:30');
let standIn, server;

const start = async (env) =>
  (server = await startTestServer({ clock, drill: true, env: { SOURCES: 'all', ...env } }));
const live = async () => {
  await server.poll();
  const alerts = (await server.get('/alerts')).filter(({ status }) =>
    ['active', 'updated'].includes(status),
  );
  return alerts
    .map(({ hazard, districts, severity }) => `${hazard} ${districts} ${severity}`)
    .sort();
};
const source = async (id) => (await server.get('/sources')).find((each) => each.id === id);

beforeEach(async () => void (standIn = await startStandIn()));
afterEach(() => server.close().then(standIn.close));

test('the drill notices pass through every reader, and a new one follows a minute later', async () => {
  const stage = { standIn, now: clock.now, startedAt: clock.now() };
  await start({ ...(await noticesDrill(stage)), ...(await waterDrill(stage)) });
  expect(await live()).toEqual([
    'flood kalutara,ratnapura warning',
    'heavy_rain colombo,galle,gampaha,kalutara,kegalle,ratnapura advisory',
    'landslide badulla emergency',
    'landslide ratnapura warning',
    'lightning ampara,monaragala advisory',
    expect.stringMatching(/^river_level colombo.* warning$/),
    'spill anuradhapura advisory',
  ]);
  expect((await server.get('/sources')).map(({ state }) => state)).toEqual(Array(6).fill('ok'));
  clock.advance(MINUTE);
  expect(await live()).toEqual(
    expect.arrayContaining(['landslide kandy advisory', 'landslide ratnapura emergency']),
  );
});

test('truncated, empty, oversized, repeated and late documents and error pages cancel and stop nothing', async () => {
  const list = reportList(standIn, 'landslide', clock.now);
  await start({ DMC_LANDSLIDE_URL: list.address });
  const good = await landslidePdf(clock.now(), [['Kandy', '', '', 'Doluwa']]);
  const other = await landslidePdf(clock.now() - HOUR, [['Galle', 'Neluwa']]);
  list.post(clock.now(), good);
  expect(await live()).toEqual(['landslide kandy emergency']);

  for (const body of [
    other.slice(0, 600),
    '',
    new Uint8Array(11_000_000),
    '<h1>Server error</h1>',
    good,
    other,
  ]) {
    clock.advance(MINUTE);
    list.post(clock.now(), body);
  }
  for (let round = 0; round < 4; round++)
    expect(await live()).toEqual(['landslide kandy emergency']);
  expect(await server.get('/alerts')).toMatchObject([{ revision: 1 }]);
  expect(await source('dmc-landslide')).toMatchObject({ state: 'degraded', unread: { length: 4 } });

  list.post(clock.now(), await landslidePdf(clock.now(), [['Kandy', '', 'Doluwa']]));
  expect(await live()).toEqual(['landslide kandy warning']);
  expect(await source('dmc-landslide')).toMatchObject({ state: 'ok', unread: [] });

  standIn.serve('/landslide', { body: '<h1>Under maintenance</h1>' });
  clock.advance(HOUR);
  expect(await live()).toEqual(['landslide kandy warning']);
  expect(await source('dmc-landslide')).toMatchObject({
    state: 'stale',
    problem: 'The page holds no report list',
  });
});

test('a gauge falls only after two readings, and a silent one keeps its alert for seven days', async () => {
  const rows = [];
  await start({ GAUGES_URL: gaugeLayer(standIn, () => rows) });
  const after = (level) => {
    clock.advance(HOUR);
    rows.push({
      gauge: 'Peradeniya ',
      basin: 'Mahaweli Ganga',
      alertpull: 5,
      minorpull: 7,
      majorpull: 9,
      water_level: level,
      CreationDate: clock.now(),
    });
    return live();
  };
  const MAJOR = ['river_level kandy emergency'];
  expect([await after(9.5), await after(1.7), await after(1.7), await after(10.5)]).toEqual([
    MAJOR,
    MAJOR,
    [],
    MAJOR,
  ]);
  standIn.serve('/gauges/query', { body: '{"error":{"code":500}}' });
  clock.advance(6 * DAY);
  expect(await live()).toEqual(MAJOR);
  clock.advance(DAY);
  expect(await live()).toEqual([]);
});
