import { settingsText } from '@lanka/core/locales/settings';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useText } from '@/hooks/useText';

export function NotAffiliated(): ReactElement {
  return <Banner message={useText(settingsText)('notAffiliated')} />;
}
