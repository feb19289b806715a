import { MINUTE } from '@lanka/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sourceStates } from '../db/tables/sources';
import { startStandIn } from '../demo/standIn';
import { startTestServer, testClock } from '../testing/server';
import { createPoller } from './poller';
import { placeSources } from './selection';

const clock = testClock('2027-01-06T16:00:00+05:30');
let server;
let standIn;

const aSource = (id, fields) => ({
  id,
  name: id,
  topic: 'alerts',
  setting: 'A_URL',
  everyMs: MINUTE,
  staleAfterMs: 10 * MINUTE,
  ...fields,
});
const pollerOf = (...sources) =>
  createPoller(
    server.context,
    sources.map((source) => ({ source, address: standIn.url })),
  );
const stateOf = async (id) =>
  (await server.context.db.select().from(sourceStates).where(eq(sourceStates.id, id)))[0];

beforeAll(async () => {
  [server, standIn] = await Promise.all([startTestServer({ clock }), startStandIn()]);
});
afterAll(() => Promise.all([server.close(), standIn.close()]));

test('a source that fails or hangs does not hold up another', async () => {
  let release;
  const poller = await pollerOf(
    aSource('hangs', { poll: () => new Promise((resolve) => (release = resolve)) }),
    aSource('fails', { poll: (poll) => poll.fetch('/missing') }),
    aSource('works', { poll: async () => {} }),
  );
  const all = poller.pollNow();
  await expect
    .poll(() => stateOf('works'))
    .toMatchObject({ lastSuccessAt: clock.now(), problem: null });
  await expect
    .poll(() => stateOf('fails'))
    .toMatchObject({ lastSuccessAt: null, problem: expect.stringContaining('404') });
  release();
  await all;
});

test('failures back off to five minutes, or as long as the publisher asks', async () => {
  standIn.serve('/busy', { status: 500, body: '' });
  const poller = await pollerOf(aSource('busy', { poll: (poll) => poll.fetch('/busy') }));
  const waits = [];
  for (let round = 0; round < 6; round++) {
    if (round === 5)
      standIn.serve('/busy', { status: 429, body: '', headers: { 'retry-after': '1200' } });
    await poller.pollNow();
    waits.push(((await stateOf('busy')).nextPollAt - clock.now()) / MINUTE);
  }
  expect(waits).toEqual([1, 2, 4, 5, 5, 20]);
});

test('a page counts as seen only once a poll of it has succeeded', async () => {
  standIn.serve('/list', { body: 'rows' });
  const seen = [];
  const poller = await pollerOf(
    aSource('list', {
      async poll(poll) {
        seen.push((await poll.fetchIfChanged('/list'))?.bytes.toString());
        if (seen.length === 1) throw new Error('The reader failed');
      },
    }),
  );
  for (let round = 0; round < 4; round++) await poller.pollNow();
  expect(seen).toEqual(['rows', 'rows', undefined, undefined]);
});

test('two workers poll a source that is due once', async () => {
  let polls = 0;
  const source = aSource('shared', { poll: async () => void polls++ });
  (await Promise.all([pollerOf(source), pollerOf(source)])).forEach((poller) => poller.start());
  for (const expected of [1, 2]) {
    await expect.poll(() => stateOf('shared')).toMatchObject({ lastSuccessAt: clock.now() });
    expect(polls).toBe(expected);
    clock.advance(MINUTE);
  }
});

test.each([
  [['all'], ['gauges', 'paper']],
  [['none'], []],
  [['news'], ['paper']],
  [['-paper'], ['gauges']],
  [['alerts', 'paper', '-gauges'], ['paper']],
])('SOURCES=%s polls %s', (SOURCES, expected) => {
  const defaultAddress = standIn.url;
  const sources = [
    aSource('gauges', { defaultAddress }),
    aSource('paper', { topic: 'news', defaultAddress }),
    aSource('unset'),
  ];
  const placed = placeSources(sources, { config: { SOURCES }, env: {} });
  expect(placed.filter(({ address }) => address).map(({ source }) => source.id)).toEqual(expected);
});
