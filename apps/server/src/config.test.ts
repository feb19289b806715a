import { expect, test } from 'vitest';
import { readConfig } from './config';
import { startTestServer } from './testing/server';

test('the defaults listen on loopback, and blank or loosely typed values are understood', () => {
  expect(
    readConfig({ PORT: ' 8080 ', HOST: '', SOURCES: 'Alerts, news', LOG_LEVEL: 'WARN' }),
  ).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    SOURCES: ['alerts', 'news'],
    LOG_LEVEL: 'warn',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['DATABASE_URL', 'mysql://secret@host'],
  ['ROLE', 'api'],
  ['TRUST_PROXY', 'true'],
])('a bad %s (%s) is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`Bad setting ${name}`);
});

test('an unknown source stops the start', async () => {
  await expect(startTestServer({ env: { SOURCES: 'nnoe' } })).rejects.toThrow(
    'Bad setting SOURCES: "nnoe"',
  );
});
