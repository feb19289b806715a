import { commonText } from '@lanka/core/locales/common';
import { formatAgo } from '@lanka/core/locales/format';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Banner } from './Banner';
import { Text } from './Text';

interface Props {
  query: UseQueryResult<unknown>;
}

export function LastUpdated({ query }: Props): ReactElement | null {
  const language = useLanguage();
  const now = useNow();
  if (query.data === undefined) return null;
  const when = formatAgo(query.dataUpdatedAt, now, language);
  return (
    <Text variant="caption" tone="muted">
      {commonText(language)('lastUpdated', { when })}
    </Text>
  );
}

/** Says why the last request failed, or that the list lacks records. Otherwise draws nothing. */
export function FailureBanner({ query }: Props): ReactElement {
  const t = useText(commonText);
  const { data, error, refetch } = query;
  const incomplete = (data as { incomplete?: boolean } | null | undefined)?.incomplete;
  return (
    <>
      {error && (
        <Banner
          tone={error.kind === 'offline' ? 'neutral' : 'error'}
          icon={error.kind === 'offline' ? 'cloud-offline-outline' : 'server-outline'}
          title={t(`failure.${error.kind}`)}
          message={t(data === undefined ? 'nothingSaved' : 'showingSaved')}
          action={{ label: t('retry'), onPress: () => void refetch() }}
        />
      )}
      {incomplete && <Banner tone="error" icon="alert-circle" message={t('incomplete')} />}
    </>
  );
}

export function QueryStatus({ query }: Props): ReactElement {
  return (
    <>
      <LastUpdated query={query} />
      <FailureBanner query={query} />
    </>
  );
}
