import { settingsText } from '@lanka/core/locales/settings';
import type { ReactElement } from 'react';
import { Frame } from '@/components/ui/Frame';
import { WelcomeSteps } from '@/components/welcome/WelcomeSteps';
import { useText } from '@/hooks/useText';

export default function Welcome(): ReactElement {
  return (
    <Frame title={useText(settingsText)('welcome')}>
      <WelcomeSteps />
    </Frame>
  );
}
