import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer } from '../testing/server';

const CURFEW = {
  category: 'curfew',
  severity: 'warning',
  issuer: 'Sri Lanka Police',
  districts: ['Colombo'],
  validUntil: null,
  sourceUrl: 'https://publisher.example/order',
};
let server;
const post = (path, payload, token = 'secret', to = server) =>
  to.api.inject({
    method: 'POST',
    url: `/desk${path}`,
    payload,
    headers: { authorization: `Bearer ${token}` },
  });

beforeAll(async () => {
  server = await startTestServer({ env: { DESK_TOKEN: 'secret' } });
});
afterAll(() => server.close());

test('a curfew is entered, told to open apps, extended and lifted, all on record', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  const told = once(socket, 'message');
  const first = (await post('/alerts', CURFEW)).json();
  expect(first).toMatchObject({
    status: 'active',
    districts: ['colombo'],
    title: { en: 'Curfew' },
  });
  expect(JSON.parse((await told)[0])).toEqual({ ids: [first.id] });
  socket.close();

  const second = (await post('/alerts', { ...CURFEW, replaces: first.id })).json();
  expect((await post(`/alerts/${second.id}/cancel`)).json().status).toBe('cancelled');
  expect((await server.get(`/alerts/${first.id}`)).status).toBe('expired');
  expect(
    (await server.context.connection.query('select path from desk_actions')).rows,
  ).toHaveLength(3);
});

test.each([
  [401, CURFEW, 'wrong'],
  [400, { ...CURFEW, sourceUrl: undefined }, undefined],
  [400, { ...CURFEW, validUntil: '2020-01-01T00:00:00Z' }, undefined],
  [400, { ...CURFEW, issuer: 'a\0b' }, undefined],
  [404, { ...CURFEW, replaces: 'nothing' }, undefined],
])('a bad request gets %i', async (status, body, token) => {
  expect((await post('/alerts', body, token)).statusCode).toBe(status);
});

test('with no token set the desk is closed', async () => {
  const closed = await startTestServer();
  expect(
    (await post('/alerts', CURFEW, 'undefined', closed).finally(closed.close)).statusCode,
  ).toBe(403);
});
