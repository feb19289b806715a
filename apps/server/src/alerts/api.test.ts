import { gunzipSync } from 'node:zlib';
import { exampleDraft } from '@lanka/core/alerts/examples';
import { alertSchema } from '@lanka/core/alerts/schema';
import { DAY, HOUR, toIso } from '@lanka/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, testClock } from '../testing/server';

const clock = testClock('2027-01-06T16:00:00+05:30');
const issuedAt = toIso(clock.now());
const ids = async (path) => (await server.get(path)).map((alert) => alert.id);
const RATNAPURA = 'landslide:ratnapura:20270106-1600';
const KELANI = 'flood:kelani:20270106-1600';
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
  const flood = { subject: 'flood:kelani', basin: 'kelani', category: 'flood', hazard: 'flood' };
  await server.publish({
    drafts: [
      exampleDraft({ issuedAt }),
      exampleDraft({
        ...flood,
        issuedAt,
        severity: 'emergency',
        districts: ['colombo', 'gampaha'],
      }),
    ],
  });
});
afterAll(() => server.close());

test('lists Alert records, the most severe first', async () => {
  const alerts = alertSchema.array().parse(await server.get('/alerts'));
  expect(alerts.map((alert) => alert.id)).toEqual([KELANI, RATNAPURA]);
});

test.each([
  ['?district=&category=', [KELANI, RATNAPURA]],
  ['?district=gampaha', [KELANI]],
  ['?district=%20Rathnapura&category=Landslide', [RATNAPURA]],
  ['?category=severe%20weather', []],
])('filters by %s', async (query, expected) => {
  expect(await ids(`/alerts${query}`)).toEqual(expected);
});

test('names what is wrong with a query', async () => {
  const reply = await server.api.inject('/alerts?district=Atlantis');
  expect([reply.statusCode, reply.json().message]).toEqual([
    400,
    expect.stringContaining('"Atlantis" is not one of'),
  ]);
});

test('serves compressed bytes without the database, and no body when unchanged', async () => {
  const select = vi.spyOn(server.context.db, 'select');
  const first = await server.api.inject({ url: '/alerts', headers: { 'accept-encoding': 'gzip' } });
  const again = await server.api.inject({
    url: '/alerts',
    headers: { 'if-none-match': first.headers.etag },
  });
  expect(JSON.parse(gunzipSync(first.rawPayload))).toHaveLength(2);
  expect([again.statusCode, again.body]).toEqual([304, '']);
  expect(select).not.toHaveBeenCalled();
  select.mockRestore();
});

test('an update keeps its id, and the detail shows the revisions before it', async () => {
  clock.advance(HOUR);
  await server.publish({
    drafts: [exampleDraft({ issuedAt: toIso(clock.now()), severity: 'warning' })],
  });
  expect(await server.get(`/alerts/${RATNAPURA}`)).toMatchObject({
    status: 'updated',
    revision: 2,
    raisedIn: 2,
    history: [{ revision: 1, severity: 'advisory' }],
  });
  expect((await server.api.inject('/alerts/nothing')).statusCode).toBe(404);
});

test('ended alerts stay listed for a while, then only among the past', async () => {
  await server.publish({
    liftings: [{ at: toIso(clock.now()), basis: 'notice', basin: 'kelani' }],
  });
  expect(await server.get('/alerts?category=flood')).toMatchObject([{ status: 'cancelled' }]);
  clock.advance(DAY);
  expect(await server.get('/alerts')).toMatchObject([{ id: RATNAPURA, status: 'expired' }]);
  clock.advance(DAY);
  expect(await ids('/alerts')).toEqual([]);
  expect(await ids('/alerts?past=true')).toEqual([RATNAPURA, KELANI]);
});

test('the OpenAPI document and the health check come from the schemas', async () => {
  expect(Object.keys((await server.get('/openapi.json')).paths)).toEqual(
    expect.arrayContaining(['/alerts', '/alerts/{id}', '/sources']),
  );
  expect(await server.get('/health')).toMatchObject({ status: 'ok', drill: false });
});
