import { sourceStatusSchema, type SourceStatus } from '@lanka/core/sources/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { feedQuery, listOf, type List } from '@/api/feed';

export const sourcesQuery = feedQuery({
  key: ['sources'],
  path: '/sources',
  schema: listOf(sourceStatusSchema),
});

export function useSources(): UseQueryResult<List<SourceStatus>> {
  return useQuery(sourcesQuery);
}
