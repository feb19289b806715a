import type { Category } from '@lanka/core/alerts/schema';
import { coverage, type Coverage } from '@lanka/core/sources/coverage';
import { MINUTE } from '@lanka/core/time';
import { useAlerts } from './useAlerts';
import { useNow } from './useNow';
import { useSources } from './useSources';

/** A little over the 15 minutes between refreshes. */
const CURRENT_FOR = 17 * MINUTE;

/**
 * What an empty list means. `checking`: a current answer is on its way. `failed`: the alerts could
 * not be fetched, which the failure banner explains. `unknown`: the sources' state could not.
 */
export interface Assurance extends Coverage {
  state: 'known' | 'checking' | 'failed' | 'unknown';
}

export function useCoverage(categories: readonly Category[]): Assurance {
  const alerts = useAlerts();
  const sources = useSources();
  const now = useNow();
  // Judged at the time of the answer: the age of the phone's copy is not the source's fault.
  const found = coverage(sources.data?.items ?? [], categories, sources.dataUpdatedAt);

  const inDoubt = (state: Assurance['state']): Assurance => ({
    ...coverage([], [], now),
    unread: found.unread,
    state,
  });
  if (alerts.error) return inDoubt('failed');
  if (sources.error || sources.data?.incomplete) return inDoubt('unknown');
  if (now - Math.min(alerts.dataUpdatedAt, sources.dataUpdatedAt) > CURRENT_FOR)
    return inDoubt('checking');
  return { ...found, watched: alerts.data?.incomplete ? [] : found.watched, state: 'known' };
}
