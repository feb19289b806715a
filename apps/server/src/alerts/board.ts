import { filterAlerts, orderAlerts, type AlertFilter } from '@lanka/core/alerts/order';
import type { Alert } from '@lanka/core/alerts/schema';
import { statusAt } from '@lanka/core/alerts/status';
import { DAY, HOUR } from '@lanka/core/time';
import { and, desc, eq, gt, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { alertRevisions, alerts } from '../db/tables/alerts';
import { readyReplies, type ReadyJson, type ReadyReplies } from '../http/ready';

/** Ended alerts stay in the main list this long, so that a phone learns of a cancellation. */
const LATELY = 6 * HOUR;
const PAST = 30 * DAY;
const MOST_PAST = 300;
const MOST_HISTORY = 30;

/** A CDN may hold a reply for a second: enough to absorb a crowd, too short to delay a warning. */
const SHARED_SECONDS = 1;

interface Posted {
  alert: Alert;
  endsAt: number;
  history: Alert[];
}

/** The alerts of the last 30 days, in memory, with the replies made from them. */
export class Board {
  private replies: ReadyReplies = readyReplies(SHARED_SECONDS);
  private repliesHold = { from: 0, until: 0 };

  constructor(readonly posted: Map<string, Posted>) {}

  list(query: AlertFilter & { past?: boolean }, now: number): ReadyJson {
    return this.repliesAt(now)(`${query.district} ${query.category} ${query.past}`, () => {
      const all = [...this.posted.values()];
      const current = all.filter(({ endsAt }) => endsAt > now - LATELY);
      const older = query.past ? all.filter(({ endsAt }) => endsAt <= now - LATELY) : [];
      const shown = (some: Posted[]): Alert[] =>
        filterAlerts(
          some.map(({ alert }) => ({ ...alert, status: statusAt(alert, now) })),
          query,
        );
      const past = shown(older.sort((a, b) => b.endsAt - a.endsAt)).slice(0, MOST_PAST);
      return [...orderAlerts(shown(current), null), ...past];
    });
  }

  detail(id: string, now: number): ReadyJson | null {
    const { alert, history } = this.posted.get(id) ?? {};
    return alert
      ? this.repliesAt(now)(`/${id}`, () => ({ ...alert, status: statusAt(alert, now), history }))
      : null;
  }

  /** Replies hold until the clock next ends an alert or drops one from the list. */
  private repliesAt(now: number): ReadyReplies {
    if (now < this.repliesHold.from || now >= this.repliesHold.until) {
      const moments = [...this.posted.values()].flatMap(({ endsAt }) => [endsAt, endsAt + LATELY]);
      const until = moments.reduce(
        (soonest, each) => (each > now && each < soonest ? each : soonest),
        Infinity,
      );
      this.repliesHold = { from: now, until };
      this.replies = readyReplies(SHARED_SECONDS);
    }
    return this.replies;
  }
}

/** Reads only the alerts that have changed since the previous board. */
export async function loadBoard({ db, now }: Context, previous: Board | undefined): Promise<Board> {
  const revisions = await db
    .select({ id: alerts.id, revision: alerts.revision })
    .from(alerts)
    .where(or(isNull(alerts.endsAt), gt(alerts.endsAt, now() - PAST)));

  const posted = new Map<string, Posted>();
  const changed: string[] = [];
  for (const { id, revision } of revisions) {
    const known = previous?.posted.get(id);
    if (known?.alert.revision === revision) posted.set(id, known);
    else changed.push(id);
  }
  if (previous && changed.length === 0 && posted.size === previous.posted.size) return previous;

  const rows = await db
    .select({ id: alerts.id, endsAt: alerts.endsAt, alert: alertRevisions.alert })
    .from(alerts)
    .innerJoin(
      alertRevisions,
      and(
        eq(alertRevisions.alertId, alerts.id),
        lt(sql`${alerts.revision} - ${alertRevisions.revision}`, MOST_HISTORY),
      ),
    )
    .where(inArray(alerts.id, changed))
    .orderBy(desc(alertRevisions.revision));
  for (const { id, endsAt, alert } of rows) {
    const latest = posted.get(id);
    if (latest) latest.history.push(alert);
    else posted.set(id, { alert, endsAt: endsAt ?? Infinity, history: [] });
  }
  return new Board(posted);
}
