import { alertTitles } from '../locales/alertTitles';
import { inEveryLanguage, pickText, type Translated } from '../locales/language';
import type { Alert } from './schema';

type Titled = Pick<Alert, 'hazard' | 'basis' | 'severity' | 'site'>;
type TitleKey = Parameters<ReturnType<typeof alertTitles>>[0];

function titleKey({ hazard, basis, severity }: Titled): TitleKey {
  if (hazard === 'spill') return `spill.${basis}`;
  if (hazard === 'landslide' || hazard === 'flood' || hazard === 'river_level') {
    return `${hazard}.${severity}`;
  }
  return hazard;
}

/** Built from hazard, level and site, because the notices' Sinhala and Tamil extract garbled. */
export function alertTitle(alert: Titled): Translated {
  return inEveryLanguage((language) => {
    const site = pickText(alert.site ?? {}, language)?.text ?? '';
    return alertTitles(language)(titleKey(alert), { site });
  });
}
