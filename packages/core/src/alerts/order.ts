import type { DistrictId } from '../places/districts';
import { toMillis } from '../time';
import type { Alert, Category } from './schema';
import { severityRank } from './status';

export interface AlertFilter {
  district?: DistrictId | null;
  category?: Category | null;
}

export function coversDistrict(alert: Alert, district: DistrictId | null | undefined): boolean {
  return district != null && alert.districts.includes(district);
}

export function filterAlerts<T extends Alert>(
  alerts: T[],
  { district, category }: AlertFilter,
): T[] {
  return alerts.filter(
    (alert) =>
      (!district || coversDistrict(alert, district)) && (!category || alert.category === category),
  );
}

/** Home district first, then the most severe, then the newest. */
export function orderAlerts<T extends Alert>(alerts: T[], home: DistrictId | null): T[] {
  return [...alerts].sort(
    (a, b) =>
      Number(coversDistrict(b, home)) - Number(coversDistrict(a, home)) ||
      severityRank(b.severity) - severityRank(a.severity) ||
      toMillis(b.issuedAt) - toMillis(a.issuedAt) ||
      (a.id < b.id ? -1 : 1),
  );
}
