import { settingsText } from '@lanka/core/locales/settings';
import type { DistrictId } from '@lanka/core/places/districts';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PermissionStep } from '@/components/notifications/PermissionStep';
import { LanguageList } from '@/components/settings/LanguageList';
import { NotAffiliated } from '@/components/settings/NotAffiliated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { districtOptions } from '@/components/ui/DistrictPicker';
import { ScrollBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/Text';
import { useHome } from '@/hooks/useHome';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/redux/hooks';
import { welcomeFinished } from '@/redux/launchSlice';
import { firstLaunchAnswered } from '@/redux/profileSlice';
import { Brand } from './Brand';
import { StepHeader } from './StepHeader';

const STEPS = ['language', 'district', 'permission'] as const;

export function WelcomeSteps(): ReactElement {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { district } = useHome();
  const { bottom } = useSafeAreaInsets();
  const [at, setAt] = useState(0);
  const t = settingsText(language);
  const step = STEPS[at];

  useEffect(() => {
    if (Platform.OS !== 'android' || at === 0) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setAt(at - 1);
      return true;
    });
    return () => listener.remove();
  }, [at]);

  function chooseHome(homeDistrict: DistrictId | null): void {
    dispatch(firstLaunchAnswered({ language, homeDistrict }));
    setAt(at + 1);
  }

  function finish(): void {
    dispatch(welcomeFinished());
    router.replace('/');
  }

  return (
    <>
      <StepHeader step={at + 1} steps={STEPS.length} onBack={() => setAt(at - 1)} />
      <ScrollBody key={step}>
        {step === 'language' && (
          <>
            <Brand line={t('tagline')} />
            <LanguageList
              onChoose={(chosen) => dispatch(firstLaunchAnswered({ language: chosen }))}
            />
            <NotAffiliated />
          </>
        )}
        {step === 'district' && (
          <>
            <Text role="heading" aria-level={1} variant="title">
              {t('whereIsHome')}
            </Text>
            <Text tone="muted">{t('whyHome')}</Text>
            <Card rows>
              <ChoiceList
                label={t('homeDistrict')}
                options={districtOptions(language)}
                chosen={district}
                onChoose={chooseHome}
              />
            </Card>
          </>
        )}
        {step === 'permission' && <PermissionStep onDone={finish} />}
      </ScrollBody>
      {step !== 'permission' && (
        <View className="px-4 pt-3" style={{ paddingBottom: bottom + 16 }}>
          {step === 'language' ? (
            <Button label={t('next')} onPress={() => setAt(at + 1)} />
          ) : (
            <Button variant="secondary" label={t('skip')} onPress={() => chooseHome(null)} />
          )}
        </View>
      )}
    </>
  );
}
