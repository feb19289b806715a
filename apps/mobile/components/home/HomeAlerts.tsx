import { listAlerts } from '@lanka/core/alerts/listing';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { CoverageNotes } from '@/components/alerts/CoverageNotes';
import { UnreadNotices } from '@/components/alerts/UnreadNotices';
import { HomeDistrictRow } from '@/components/settings/HomeDistrictRow';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { FailureBanner } from '@/components/ui/QueryStatus';
import { useAlerts } from '@/hooks/useAlerts';
import { useHome } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';

const SHOWN_WITHOUT_HOME = 3;

/** Every alert for the home district or, without one, the island's most severe. */
export function HomeAlerts(): ReactElement {
  const t = useText(alertScreenText);
  const query = useAlerts();
  const { district } = useHome();
  const { home, elsewhere } = listAlerts(query.data?.items ?? [], district, useNow());
  const shown = district ? home : elsewhere.slice(0, SHOWN_WITHOUT_HOME);
  const count = home.length + elsewhere.length - shown.length;

  return (
    <>
      <UnreadNotices />
      <FailureBanner query={query} />
      {shown.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      <CoverageNotes empty={shown.length === 0} district={district} />
      {(count > 0 || !district) && (
        <Card rows>
          {count > 0 && (
            <LinkRow
              icon="warning"
              label={t(district ? 'elsewhere' : 'moreAlerts', { count })}
              onPress={() => router.navigate('/alerts')}
            />
          )}
          {!district && <HomeDistrictRow />}
        </Card>
      )}
    </>
  );
}
