import { exampleDraft } from '@lanka/core/alerts/examples';
import { DAY, HOUR, toIso } from '@lanka/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer, testClock } from '../testing/server';
import { createAlerts } from './feature';

const clock = testClock('2027-01-06T16:00:00+05:30');
const UNREADABLE = { kind: 'unreadable', reason: 'A scan' };
let server, alerts, read;

const aDocument = (name, postedAt = clock.now()) => ({
  source: 'list',
  url: `https://publisher.example/${name}`,
  bytes: Buffer.from(name),
  postedAt,
});
const aWarning = (fields) => ({
  kind: 'alert',
  drafts: [exampleDraft({ issuedAt: toIso(clock.now()), ...fields })],
  liftings: [],
});
const unread = async () =>
  (await server.context.connection.query('select url from documents where unread')).rows.map(
    ({ url }) => url.split('/').pop(),
  );
const listed = async () => {
  await server.context.changes.catchUp();
  return server.get('/alerts');
};

beforeEach(async () => {
  server = await startTestServer({ clock });
  read = vi.fn();
  alerts = createAlerts(server.context, read);
});
afterEach(() => server.close());

test('an unreadable notice cancels nothing, and stays flagged until a later one is read', async () => {
  await alerts.intake.accept(aDocument('first'), aWarning());
  clock.advance(HOUR);
  await alerts.intake.accept(aDocument('scan'), UNREADABLE);
  await alerts.intake.accept(aDocument('scan'), UNREADABLE);
  await alerts.intake.accept(aDocument('tsunami'), { ...UNREADABLE, tsunami: true });
  await alerts.intake.accept(aDocument('archive', clock.now() - 10 * DAY), UNREADABLE);
  await alerts.intake.accept(
    aDocument('older'),
    aWarning({ issuedAt: toIso(clock.now() - 2 * HOUR) }),
  );
  expect(await listed()).toMatchObject([{ status: 'active' }]);
  expect((await unread()).sort()).toEqual(['scan', 'tsunami']);

  clock.advance(HOUR);
  await alerts.intake.accept(aDocument('later'), aWarning());
  expect(await unread()).toEqual(['tsunami']);
});

test('a notice dated next year is flagged instead of shown for a year', async () => {
  await alerts.intake.accept(
    aDocument('misprint'),
    aWarning({ issuedAt: toIso(clock.now() + 365 * DAY) }),
  );
  expect([await listed(), await unread()]).toEqual([[], ['misprint']]);
});

test('a document and its alerts commit together or not at all', async () => {
  const document = aDocument('notice');
  const warning = aWarning({ body: { en: 'Stray\0 character' } });
  await expect(alerts.intake.accept(document, aWarning({ sourceUrl: 'nowhere' }))).rejects.toThrow(
    'sourceUrl',
  );
  expect([await listed(), await alerts.intake.known([document.url])]).toEqual([[], new Set()]);

  await alerts.intake.accept(document, warning);
  await alerts.intake.accept(document, warning);
  expect(await listed()).toMatchObject([{ revision: 1, body: { en: 'Stray character' } }]);
});

test('a fixed reader reads the kept documents again, but revives nothing that the desk ended', async () => {
  await alerts.intake.accept(aDocument('scan'), UNREADABLE);
  read.mockResolvedValue(aWarning());
  await alerts.editor.readAgain(clock.now() - DAY);
  expect(Buffer.from(read.mock.calls[0][0].bytes).toString()).toBe('scan');
  const [{ id }] = await listed();
  expect(await unread()).toEqual([]);

  await alerts.editor.cancel(id);
  await alerts.editor.readAgain(clock.now() - DAY);
  expect(await listed()).toMatchObject([{ id, status: 'cancelled' }]);
});

test('old alerts and documents are pruned, and a curfew with no end is not', async () => {
  await alerts.intake.accept(aDocument('notice'), aWarning());
  await alerts.editor.enter(
    exampleDraft({
      issuedAt: toIso(clock.now()),
      category: 'curfew',
      hazard: 'curfew',
      validUntil: null,
    }),
  );
  clock.advance(100 * DAY);
  await alerts.prune();
  const { rows } = await server.context.connection.query(
    `select alert->>'category' as kept from alert_revisions union all select url from documents where content is not null`,
  );
  expect(rows).toEqual([{ kept: 'curfew' }]);
});
