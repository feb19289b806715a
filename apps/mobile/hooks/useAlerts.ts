import { alertSchema, type Alert } from '@lanka/core/alerts/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feedQuery, listOf, type List } from '@/api/feed';

/** Invalidating this key refreshes the live list, the past list and any open alert. */
export const ALERTS_KEY = ['alerts'] as const;

/** Every live alert and those lately ended. Screens filter it, so that filters work offline. */
export const alertsQuery = feedQuery({
  key: [...ALERTS_KEY, 'live'],
  path: '/alerts',
  schema: listOf(alertSchema),
  vital: true,
});

export function useAlerts(): UseQueryResult<List<Alert>> {
  return useQuery(alertsQuery);
}
