import { SEVERITIES } from '@lanka/core/alerts/schema';
import type { Subscription } from '@lanka/core/alerts/subscription';
import { alertWords } from '@lanka/core/locales/alertWords';
import { notificationText } from '@lanka/core/locales/notifications';
import type { ReactElement } from 'react';
import { CATEGORY_ICONS } from '@/components/alerts/alertLook';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { districtOptions } from '@/components/ui/DistrictPicker';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { usePermission } from '@/hooks/usePermission';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { selectSubscriptions, subscriptionChanged } from '@/redux/profileSlice';

const SCOPES = ['home', 'selected', 'all'] as const;

/** A switch for each category. The districts and the floor apply to all of them. */
export function SubscriptionForm(): ReactElement | null {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const subscriptions = useAppSelector(selectSubscriptions);
  const { district: home } = useHome();
  const disabled = usePermission().permission === 'denied';
  const [t, word] = [notificationText(language), alertWords(language)];
  if (!subscriptions[0]) return null;

  const { districtScope, districts, minSeverity } = subscriptions[0];
  const change = (fields: Partial<Subscription>, which = subscriptions): void =>
    which.forEach((each) => dispatch(subscriptionChanged({ ...each, ...fields })));

  return (
    <>
      <Card rows>
        {subscriptions.map((each) => (
          <SwitchRow
            key={each.category}
            icon={CATEGORY_ICONS[each.category]}
            label={word(each.category)}
            value={each.enabled}
            disabled={disabled}
            onChange={(enabled) => change({ enabled }, [each])}
          />
        ))}
      </Card>
      <Card title={t('floor')}>
        <ChipRow
          label={t('floor')}
          options={SEVERITIES.map((value) => ({ value, label: word(value) }))}
          value={minSeverity}
          disabled={disabled}
          onChange={(chosen) => change({ minSeverity: chosen })}
        />
      </Card>
      <Card title={t('where')}>
        <ChipRow
          label={t('where')}
          options={SCOPES.map((value) => ({ value, label: t(value) }))}
          value={districtScope}
          disabled={disabled}
          onChange={(chosen) =>
            change({
              districtScope: chosen,
              districts: districts.length === 0 && home ? [home] : districts,
            })
          }
        />
      </Card>
      {districtScope === 'home' && !home && <Banner tone="info" message={t('noHome')} />}
      {districtScope === 'selected' && districts.length === 0 && (
        <Banner tone="error" message={t('noneSelected')} />
      )}
      {districtScope === 'selected' && !disabled && (
        <Card rows>
          <ChoiceList
            label={t('where')}
            options={districtOptions(language)}
            chosen={districts}
            onChoose={(id) =>
              change({
                districts: districts.includes(id)
                  ? districts.filter((each) => each !== id)
                  : [...districts, id],
              })
            }
          />
        </Card>
      )}
    </>
  );
}
