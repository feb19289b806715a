import { listAlerts } from '@lanka/core/alerts/listing';
import type { Alert } from '@lanka/core/alerts/schema';
import { isActive } from '@lanka/core/alerts/status';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { districtName } from '@lanka/core/places/districts';
import { useState, type ReactElement } from 'react';
import { refreshShown } from '@/api/queryClient';
import { FeedList } from '@/components/ui/FeedList';
import { FailureBanner } from '@/components/ui/QueryStatus';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAlerts } from '@/hooks/useAlerts';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { usePastAlerts } from '@/hooks/usePastAlerts';
import { AlertCard } from './AlertCard';
import { AlertFilters, type Filters } from './AlertFilters';
import { CoverageNotes } from './CoverageNotes';
import { UnreadNotices } from './UnreadNotices';

function group(heading: string | null, alerts: Alert[]): (Alert | string)[] {
  return heading && alerts.length ? [heading, ...alerts] : alerts;
}

export function AlertList(): ReactElement {
  const language = useLanguage();
  const now = useNow();
  const { district } = useHome();
  const [filters, setFilters] = useState<Filters>({ category: null, district: null, past: false });
  const live = useAlerts();
  const older = usePastAlerts(filters.past);
  const t = alertScreenText(language);

  // The live list alone says what is active: the saved past list can be weeks older.
  const ended = filters.past
    ? (older.data?.items ?? []).filter((each) => !isActive(each, now))
    : [];
  const { home, elsewhere, past } = listAlerts(
    [...(live.data?.items ?? []), ...ended],
    district,
    now,
    filters,
  );
  const items = [
    ...group(district && t('homeGroup', { district: districtName(district, language) }), home),
    ...group(district && !filters.district ? t('otherGroup') : null, elsewhere),
    ...group(t('pastGroup'), filters.past ? past : []),
  ];

  return (
    <FeedList
      items={items}
      keyOf={(alert) => alert.id}
      renderItem={(alert) => <AlertCard alert={alert} />}
      onRefresh={refreshShown}
      header={
        <>
          <AlertFilters filters={filters} onChange={setFilters} />
          <UnreadNotices />
          <FailureBanner query={live} />
          <CoverageNotes
            empty={home.length + elsewhere.length === 0}
            district={filters.district}
            category={filters.category}
          />
        </>
      }
      footer={
        filters.past && (
          <>
            {older.isPending && <Skeleton />}
            {!live.error && <FailureBanner query={older} />}
            {older.isSuccess && !past.length && (
              <Text variant="caption" tone="muted" className="text-center">
                {t('noPast')}
              </Text>
            )}
          </>
        )
      }
    />
  );
}
