import type { DistrictId } from '../places/districts';
import { toMillis } from '../time';
import { coversDistrict, filterAlerts, orderAlerts, type AlertFilter } from './order';
import type { Alert } from './schema';
import { isActive } from './status';

/** An end can be recorded without a new revision. */
const FINALITY: Record<Alert['status'], number> = {
  active: 0,
  updated: 0,
  expired: 1,
  cancelled: 2,
};

/** One record per id, from replies of different ages. Between equals the first is kept. */
export function latestVersions(alerts: Alert[]): Alert[] {
  const latest = new Map<string, Alert>();
  for (const alert of alerts) {
    const held = latest.get(alert.id);
    const lead = held
      ? alert.revision - held.revision || FINALITY[alert.status] - FINALITY[held.status]
      : 1;
    if (lead > 0) latest.set(alert.id, alert);
  }
  return [...latest.values()];
}

export interface Listing {
  home: Alert[];
  elsewhere: Alert[];
  /** The newest first. */
  past: Alert[];
}

/** Sorts alerts into the groups that screens show, by the given clock. */
export function listAlerts(
  alerts: Alert[],
  home: DistrictId | null,
  now: number,
  filter: AlertFilter = {},
): Listing {
  const matching = filterAlerts(latestVersions(alerts), filter);
  const active = orderAlerts(
    matching.filter((alert) => isActive(alert, now)),
    home,
  );
  return {
    home: active.filter((alert) => coversDistrict(alert, home)),
    elsewhere: active.filter((alert) => !coversDistrict(alert, home)),
    past: matching
      .filter((alert) => !isActive(alert, now))
      .sort((a, b) => toMillis(b.issuedAt) - toMillis(a.issuedAt)),
  };
}
