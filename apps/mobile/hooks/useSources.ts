import { sourceStatusSchema, type SourceStatus } from '@lanka/core/sources/schema';
import { MINUTE } from '@lanka/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feedQuery, listOf, type List } from '@/api/feed';

export const sourcesQuery = feedQuery({
  key: ['sources'],
  path: '/sources',
  schema: listOf(sourceStatusSchema),
});

/** Asked for more often than a source goes stale, or the phone would blame it for an old copy. */
export function useSources(): UseQueryResult<List<SourceStatus>> {
  return useQuery({ ...sourcesQuery, refetchInterval: 3 * MINUTE });
}
