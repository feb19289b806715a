import type { Alert } from '@lanka/core/alerts/schema';
import { alertPlaces, areaName, areasByLevel, levelName } from '@lanka/core/alerts/wording';
import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { districtName } from '@lanka/core/places/districts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DistrictMap } from '@/components/map/DistrictMap';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { SEVERITY_LOOKS } from '../alertLook';

export function AreasCard({ alert, active }: { alert: Alert; active: boolean }): ReactElement {
  const language = useLanguage();
  const home = useHome();
  const t = alertScreenText(language);
  const places = alertPlaces({ ...alert, areas: [] }, language, { home, limit: Infinity });
  const { solid } = SEVERITY_LOOKS[active ? alert.severity : 'ended'];

  return (
    <Card title={t('areas')}>
      <View className="flex-row items-center gap-4">
        <Text className="flex-1" bold={alert.districts.length < 4}>
          {places}
        </Text>
        <DistrictMap
          label={t('mapOf', { places })}
          height={150}
          borderWidth={2.5}
          fills={Object.fromEntries(alert.districts.map((id) => [id, solid]))}
        />
      </View>
      {areasByLevel(alert.areas).map(({ severity, areas }) => {
        const { soft, ink } = SEVERITY_LOOKS[active ? severity : 'ended'];
        return (
          <View key={severity} className="gap-2">
            <Text variant="label" tone={ink}>
              {levelName(alert, severity, language)}
            </Text>
            <View className="flex-row flex-wrap gap-2">
              {areas.map((area, at) => {
                const name = areaName(area, language);
                const isHome = area.division !== null && area.division === home.division;
                const district = districtName(area.district, language);
                return (
                  <Tag
                    key={at}
                    label={
                      alert.districts.length > 1 && name !== district
                        ? `${name} (${district})`
                        : name
                    }
                    icon={isHome ? 'home' : undefined}
                    ground={soft}
                    tone={ink}
                  />
                );
              })}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
