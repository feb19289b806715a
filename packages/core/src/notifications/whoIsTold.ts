import { z } from 'zod';
import { categorySchema, type Alert } from '../alerts/schema';
import { isActive, severityRank } from '../alerts/status';
import type { Subscription } from '../alerts/subscription';
import type { Home } from '../alerts/wording';
import { district } from '../places/districts';
import type { SourceStatus, UnreadNotice } from '../sources/schema';
import { DAY } from '../time';

export interface Listener {
  subscriptions: Subscription[];
  home: Home;
}

/** What a device remembers of an alert that has matched it. */
export const heldSchema = z.object({
  revision: z.int(),
  rank: z.int(),
  category: categorySchema,
  /** When it was last seen in force. */
  at: z.number(),
});
export type Held = Record<string, z.infer<typeof heldSchema>>;

export function matches(alert: Alert, { subscriptions, home }: Listener): boolean {
  const wanted = subscriptions.find(({ category }) => category === alert.category);
  if (!wanted?.enabled || severityRank(alert.severity) < severityRank(wanted.minSeverity))
    return false;
  if (wanted.districtScope === 'all') return true;
  if (wanted.districtScope === 'selected')
    return wanted.districts.some((id) => alert.districts.includes(id));
  // Skipping the district picker must not mean silence.
  return home.district ? alert.districts.includes(home.district) : alert.severity === 'emergency';
}

/**
 * A device is told the first time an alert matches it, and again only when the alert, or the
 * person's own DS division in it, rises. It may have missed revisions in between.
 */
export function isTold(alert: Alert, listener: Listener, held: Held, now: number): boolean {
  if (!isActive(alert, now) || !matches(alert, listener)) return false;
  const known = held[alert.id];
  if (!known)
    return !alert.continues?.some((id) => (held[id]?.rank ?? -1) >= severityRank(alert.severity));
  const own = alert.areas.filter(
    ({ division }) => division !== null && division === listener.home.division,
  );
  return [alert, ...own].some(({ raisedIn = 1 }) => raisedIn > known.revision);
}

export interface Review {
  tell: Alert[];
  /** The ids of cancelled alerts whose notifications should go. */
  clear: string[];
  held: Held;
}

const REMEMBERED_FOR = 14 * DAY;

/** What a device does about a list of alerts, and what it remembers afterwards. */
export function review(alerts: Alert[], listener: Listener, before: Held, now: number): Review {
  const held = Object.fromEntries(
    Object.entries(before).filter(([, { at }]) => at > now - REMEMBERED_FOR),
  );
  const clear = [];
  for (const alert of alerts) {
    const { id, revision, category } = alert;
    const known = before[id];
    if (known && revision < known.revision) continue;
    if (known && alert.status === 'cancelled' && revision > known.revision) {
      clear.push(id);
      held[id] = { ...known, revision };
    } else if (isActive(alert, now) && matches(alert, listener)) {
      held[id] = { revision, rank: severityRank(alert.severity), category, at: now };
    }
  }
  return { tell: alerts.filter((alert) => isTold(alert, listener, before, now)), clear, held };
}

/** An unread notice concerns those who lately held an alert of its source; a tsunami one, the coast. */
export function isToldOfUnread(
  notice: UnreadNotice,
  source: SourceStatus,
  { home }: Listener,
  held: Held,
  now: number,
): boolean {
  if (notice.tsunami) return !home.district || district(home.district).coastal;
  return Object.values(held).some(
    ({ category, at }) => source.categories.includes(category) && at > now - 3 * DAY,
  );
}
