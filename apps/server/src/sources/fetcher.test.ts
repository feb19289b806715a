import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../demo/standIn';
import { fetchFromLoopback, ownHosts } from './fetcher';

let publisher;
let stranger;
const fetchOwn = (url, options) => fetchFromLoopback(url, ownHosts(publisher.url), options);
const redirect = (location) => ({ status: 302, body: '', headers: { location } });

beforeAll(async () => {
  [publisher, stranger] = await Promise.all([startStandIn(), startStandIn()]);
});
afterAll(() => Promise.all([publisher.close(), stranger.close()]));

test('follows a redirect on the publisher’s own host', async () => {
  const target = publisher.serve('/notice.pdf', { body: 'notice' });
  const fetched = await fetchOwn(publisher.serve('/moved', redirect('/notice.pdf')));
  expect([fetched.url, String(fetched.bytes)]).toEqual([target, 'notice']);
});

test('neither a link nor a redirect reaches another host', async () => {
  let visits = 0;
  const elsewhere = stranger.serve('/page', () => ({ body: String(++visits) }));
  await expect(fetchOwn(elsewhere)).rejects.toThrow('own host');
  await expect(fetchOwn(publisher.serve('/away', redirect(elsewhere)))).rejects.toThrow('own host');
  expect(visits).toBe(0);
});

test('a redirect loop and an error page are failures', async () => {
  await expect(fetchOwn(publisher.serve('/loop', redirect('/loop')))).rejects.toThrow('redirects');
  await expect(fetchOwn(publisher.serve('/down', { status: 503, body: 'Down' }))).rejects.toThrow(
    '503',
  );
});

test.each([
  ['hangs', () => {}],
  [
    'drips',
    (_url, _request, response) => {
      const drip = setInterval(() => response.write('.'), 20);
      response.on('close', () => clearInterval(drip));
    },
  ],
])('a publisher that %s is cut off', async (name, page) => {
  await expect(fetchOwn(publisher.serve(`/${name}`, page), { timeoutMs: 300 })).rejects.toThrow(
    'No whole reply',
  );
});

test('a 2 GB decompression bomb is cut off at the size limit, within 200 MB', async () => {
  const member = gzipSync(Buffer.alloc(10_000_000));
  const body = Buffer.concat(Array(200).fill(member));
  const url = publisher.serve('/bomb', { body, headers: { 'content-encoding': 'gzip' } });
  const before = process.resourceUsage().maxRSS;
  await expect(fetchOwn(url)).rejects.toThrow('over 10000000 bytes');
  expect(process.resourceUsage().maxRSS - before).toBeLessThan(200_000);
});

test.each([
  ['https://www.publisher.example/a.pdf', true],
  ['https://files.cdn.example/a.pdf', true],
  ['http://files.cdn.example/a.pdf', false],
  ['https://evilcdn.example/a.pdf', false],
  ['https://www.publisher.example:8443/', false],
  ['https://www.publisher.example.other.example/', false],
  ['ftp://www.publisher.example/', false],
])('%s is the publisher’s own: %s', (url, own) => {
  expect(ownHosts('https://www.publisher.example/list', ['.cdn.example'])(new URL(url))).toBe(own);
});
