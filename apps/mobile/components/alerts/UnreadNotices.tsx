import { alertScreenText } from '@lanka/core/locales/alertScreens';
import { formatWhen } from '@lanka/core/locales/format';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCoverage } from '@/hooks/useCoverage';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { openLink } from '@/services/links';

/** Notices that look like warnings and could not be read. No filter hides them. */
export function UnreadNotices(): ReactElement[] {
  const language = useLanguage();
  const now = useNow();
  const t = alertScreenText(language);
  const { unread } = useCoverage([]);
  return unread.map(({ id, url, seenAt, tsunami }) => (
    <Banner
      key={id}
      tone={tsunami ? 'emergency' : 'warning'}
      icon="document-text"
      title={t(tsunami ? 'unreadTsunami' : 'unread')}
      message={t('unreadHint', { when: formatWhen(seenAt, now, language) })}
      action={{ label: t('openOriginal'), onPress: () => void openLink(url) }}
    />
  ));
}
