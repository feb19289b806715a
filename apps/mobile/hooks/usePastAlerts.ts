import { alertSchema, type Alert } from '@lanka/core/alerts/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feedQuery, listOf, type List } from '@/api/feed';
import { ALERTS_KEY } from './useAlerts';

const pastAlertsQuery = feedQuery({
  key: [...ALERTS_KEY, 'past'],
  path: '/alerts',
  params: { past: true },
  schema: listOf(alertSchema),
});

/** The last 30 days. It is the largest reply, so it is fetched only while it is shown. */
export function usePastAlerts(enabled: boolean): UseQueryResult<List<Alert>> {
  return useQuery({ ...pastAlertsQuery, enabled });
}
