import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { fakeBackend } from '@/testing/fakeBackend';
import { feedQuery } from './feed';
import { forgetReplies, loadReply, saveReply } from './savedReplies';

const sinhala = (letters) => ({ at: 1, reply: 'අ'.repeat(letters) });

async function rowBytes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, text]) => Buffer.byteLength(text));
}

beforeEach(() => AsyncStorage.clear());

test('no row passes 2 MB and the store stays under 6 MB, with the alerts kept', async () => {
  await saveReply('alerts', sinhala(1000), true);
  await Promise.all([1, 2, 3, 4, 5, 6].map((n) => saveReply(`list ${n}`, sinhala(590_000))));
  await saveReply('huge', sinhala(700_000));

  const sizes = await rowBytes();
  expect(Math.max(...sizes)).toBeLessThan(2e6);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5e6);
  expect(await loadReply('alerts')).not.toBeNull();
  expect(await loadReply('list 6')).not.toBeNull();
  expect(await loadReply('list 1')).toBeNull();
});

test('many small replies do not pile up, and forgetting them leaves other rows', async () => {
  await AsyncStorage.setItem('other', 'kept');
  for (let n = 0; n < 200; n++) await saveReply(`place ${n}`, sinhala(10));
  expect((await rowBytes()).length).toBeLessThan(70);
  await forgetReplies();
  expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});

describe('a feed', () => {
  const query = feedQuery({ key: ['n'], path: '/n', schema: z.number() });
  const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  test.each(['{"at":1,"repl', '{"at":1,"reply":"text"}', 'null'])(
    'ignores the damaged row %s',
    async (row) => {
      await AsyncStorage.setItem('reply:["n"]', row);
      fakeBackend({}, 'offline');
      const client = newClient();
      await expect(client.fetchQuery(query)).rejects.toMatchObject({ kind: 'offline' });
      expect(client.getQueryData(['n'])).toBeUndefined();
    },
  );

  test('resolves with the server’s answer and not the saved one, even when the disk is full', async () => {
    await saveReply('["n"]', { at: Date.now(), reply: 1 });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    fakeBackend({ 'GET /n': 2 });
    expect(await newClient().fetchQuery(query)).toBe(2);
  });
});
