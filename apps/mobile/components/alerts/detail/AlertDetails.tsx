import { isActive } from '@lanka/core/alerts/status';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { alertWords } from '@lanka/core/locales/alertWords';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureBanner, LastUpdated } from '@/components/ui/QueryStatus';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAlertDetail } from '@/hooks/useAlertDetail';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { HomeLevel } from '../HomeLevel';
import { AdviceCard } from './AdviceCard';
import { AlertActions } from './AlertActions';
import { AlertHero } from './AlertHero';
import { AreasCard } from './AreasCard';
import { HistoryCard } from './HistoryCard';
import { IssuerCard } from './IssuerCard';

export function AlertDetails({ id }: { id: string }): ReactElement {
  const t = useText(alertScreenText);
  const words = useText(alertWords);
  const now = useNow();
  const { alert, history, query, gone } = useAlertDetail(id);
  const seeCurrent = { label: t('seeCurrent'), onPress: () => router.dismissTo('/alerts') };

  if (gone) return <EmptyState icon="time-outline" title={t('gone')} action={seeCurrent} />;
  if (!alert)
    return query.error ? <FailureBanner query={query} /> : <Skeleton height={160} count={3} />;
  const active = isActive(alert, now);

  return (
    <>
      <AlertHero alert={alert} now={now} />
      {active ? <HomeLevel alert={alert} /> : <Button variant="secondary" {...seeCurrent} />}
      <FailureBanner query={query} />
      {alert.basis === 'reading' && (
        <Banner icon="speedometer-outline" message={words('notOfficial')} />
      )}
      {active && <AdviceCard alert={alert} />}
      <AreasCard alert={alert} active={active} />
      <IssuerCard alert={alert} />
      <AlertActions alert={alert} now={now} />
      {history.length > 0 && <HistoryCard history={history} now={now} />}
      <LastUpdated query={query} />
    </>
  );
}
