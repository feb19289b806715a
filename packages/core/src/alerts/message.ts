import { alertWords } from '../locales/alertWords';
import { issuerName } from '../locales/issuers';
import type { Language } from '../locales/language';
import { alertAdvice } from './advice';
import type { Alert } from './schema';
import { isActive } from './status';
import {
  alertHeadline,
  alertKind,
  alertPlaces,
  alertReading,
  alertTimes,
  alertValidity,
  areasByLevel,
  areaName,
  homeDivisionLevel,
  levelName,
  type Home,
} from './wording';

// These texts are read later than they are written, so they never say "today".
const DATED = { dated: true };

function lines(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** A notification's body: where, the reader's own level, the one thing to do, and until when. */
export function alertSummary(alert: Alert, language: Language, now: number, home?: Home): string {
  const own = home && homeDivisionLevel(alert, language, home);
  const severity = own?.severity ?? alert.severity;
  return lines(
    own?.text,
    alertPlaces(alert, language, { home }),
    alertReading(alert, language, now, DATED),
    isActive(alert, now) && alertAdvice({ hazard: alert.hazard, severity }, language)[0],
    (alert.basis === 'reading' ? alertTimes : alertValidity)(alert, language, now, DATED),
  );
}

/** Plain text for SMS or WhatsApp. It names every place, as its reader may live in any of them. */
export function shareText(alert: Alert, language: Language, now: number): string {
  const t = alertWords(language);
  const active = isActive(alert, now);
  const levels = areasByLevel(alert.areas).map(({ severity, areas }) => {
    const names = areas.map((area) => areaName(area, language));
    return `${levelName(alert, severity, language)}: ${names.join(', ')}`;
  });
  return lines(
    alert.drill && t('drillNote'),
    alertKind(alert, language, now),
    alertHeadline(alert, language),
    alertPlaces({ ...alert, areas: [] }, language, { limit: Infinity }),
    ...levels,
    alertReading(alert, language, now, DATED),
    alert.basis === 'reading' && t('notOfficial'),
    active && alertAdvice(alert, language)[0],
    alertTimes(alert, language, now, DATED),
    active && alert.category !== 'curfew' && t('emergencyNumber'),
    issuerName(alert.issuer, language),
    alert.sourceUrl,
  );
}
