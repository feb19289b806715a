import { applyStatement } from '@lanka/core/alerts/lifecycle/apply';
import type { Statement } from '@lanka/core/alerts/statement';
import { DAY, toIso, toMillis } from '@lanka/core/time';
import { gt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { storable } from '../db/text';
import { liftings } from '../db/tables/alerts';
import { KEPT_FOR, type Edit } from './store';

/** Liftings older than a draft still matter for this long: they decide whether it keeps its id. */
const LONGEST_RUN_GAP = 14 * DAY;

/** The edit that applies what a source says, and remembers its liftings. */
export function statementEdit(tx: Db, source: string, given: Statement): Edit {
  // One stray character from a PDF must not keep a warning out of the database.
  const stated: Statement = JSON.parse(JSON.stringify(given), (_key, value: unknown) =>
    typeof value === 'string' ? storable(value) : value,
  );
  return {
    source,
    subjects: stated.drafts.map((draft) => draft.subject),
    async change(ledger) {
      // Whatever would have overtaken a draft this old has been pruned, so it cannot be placed.
      const drafts = stated.drafts.filter(
        (draft) => toMillis(draft.issuedAt) > ledger.now - KEPT_FOR,
      );
      const oldest = Math.min(ledger.now, ...drafts.map((draft) => toMillis(draft.issuedAt)));
      const earlier = await tx
        .select()
        .from(liftings)
        .where(gt(liftings.at, oldest - LONGEST_RUN_GAP));
      applyStatement(
        ledger,
        { ...stated, drafts },
        earlier.map((row) => row.lifting),
      );

      // A lifting is dated no later than its arrival, so a misprinted date shuts nothing out.
      const rows = stated.liftings.map((lifting) => {
        const at = Math.min(toMillis(lifting.at), ledger.now);
        return { at, lifting: { ...lifting, at: toIso(at) } };
      });
      if (rows.length > 0) await tx.insert(liftings).values(rows);
    },
  };
}
