import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer } from '../testing/server';

test('an open app hears of an unread notice once /sources shows it', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  const told = once(socket, 'message');
  const url = 'https://publisher.example/scan.pdf';
  const document = { source: 'dmc-weather', url, bytes: Buffer.from('scan'), postedAt: null };
  await server.alerts.intake.accept(document, { kind: 'unreadable', reason: 'A scan' });
  await told;
  socket.close();
  expect((await server.get('/sources')).flatMap(({ unread }) => unread)).toMatchObject([{ url }]);
});
