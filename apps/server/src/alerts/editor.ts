import { randomBytes } from 'node:crypto';
import type { Entry, Ledger } from '@lanka/core/alerts/lifecycle/ledger';
import { isActive } from '@lanka/core/alerts/status';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import { alerts } from '../db/tables/alerts';
import { documents } from '../db/tables/sources';
import { Refusal } from '../errors';
import type { AlertEditor, DocumentReader, Intake, Revision } from '../ports';
import type { Revise } from './store';

interface Parts {
  revise: Revise;
  intake: Intake;
  read: DocumentReader;
  /** Resolves once this process's replies show the change. */
  shown(): Promise<unknown>;
}

export function createEditor(
  context: Context,
  { revise, intake, read, shown }: Parts,
): AlertEditor {
  const { db } = context;

  async function edit(
    id: string | undefined,
    change: (ledger: Ledger, target: () => Entry) => unknown,
  ): Promise<Revision[]> {
    const rows = id
      ? await db.select({ subject: alerts.subject }).from(alerts).where(eq(alerts.id, id))
      : [];
    const revisions = await db.transaction((tx) =>
      revise(tx, {
        subjects: rows.map((row) => row.subject),
        change(ledger) {
          change(ledger, () => {
            const entry = ledger.entries.find(({ alert }) => alert.id === id);
            if (!entry) throw new Refusal(404, 'no_such_alert', 'No alert has that id');
            return entry;
          });
        },
      }),
    );
    await shown();
    return revisions;
  }

  return {
    enter: (draft, replaces) =>
      edit(replaces, (ledger, target) => {
        ledger.open({
          ...draft,
          subject: `${draft.category}:desk-${randomBytes(3).toString('hex')}`,
        });
        // Retired, not cancelled: an extended curfew must never read as lifted.
        if (replaces && isActive(target().alert, ledger.now)) {
          ledger.amend(target(), { status: 'expired', retireAt: draft.issuedAt }, true);
        }
      }),

    cancel: (id) =>
      edit(id, (ledger, target) => ledger.amend(target(), { status: 'cancelled' }, true)),

    async dismissNotice(id) {
      const found = await db
        .update(documents)
        .set({ unread: false })
        .where(eq(documents.id, id))
        .returning({ id: documents.id });
      if (found.length === 0) throw new Refusal(404, 'no_such_notice', 'No notice has that id');
      await context.changes.announce(db, 'sources');
    },

    async readAgain(since) {
      const kept = await db
        .select({ id: documents.id })
        .from(documents)
        .where(and(gte(documents.seenAt, since), isNotNull(documents.content)))
        .orderBy(documents.postedAt);
      const results = [];
      // One at a time, since each can be megabytes.
      for (const { id } of kept) {
        const [row] = await db.select().from(documents).where(eq(documents.id, id));
        if (!row?.content) continue;
        const document = {
          source: row.source,
          url: row.url,
          bytes: row.content,
          postedAt: row.postedAt,
        };
        const verdict = await read(document);
        await intake.accept(document, verdict);
        results.push({ url: row.url, kind: verdict.kind });
      }
      await shown();
      return results;
    },
  };
}
