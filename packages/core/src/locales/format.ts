import { DAY, HOUR, MINUTE, startOfDay, toDay, toMillis, wallClock, type Instant } from '../time';
import { calendarText, MONTHS, WEEKDAYS } from './calendar';
import type { Language } from './language';

// Everything here prints Sri Lanka time and Western digits, whatever the phone's zone and locale.

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function dateParts(instant: Instant, language: Language): Record<string, string | number> {
  const clock = wallClock(instant);
  return { day: clock.date(), month: MONTHS[language][clock.month()] ?? '', year: clock.year() };
}

/** `4:00 pm` in English, `16:00` in Sinhala and Tamil. */
export function formatTime(instant: Instant, language: Language): string {
  return wallClock(instant).format(language === 'en' ? 'h:mm a' : 'HH:mm');
}

/** `6 January`. */
export function formatDayMonth(instant: Instant, language: Language): string {
  return calendarText(language)('dayMonth', dateParts(instant, language));
}

/** `6 January 2027`, from an instant or from a `YYYY-MM-DD` date. */
export function formatDate(instant: Instant, language: Language): string {
  return calendarText(language)('date', dateParts(instant, language));
}

export function formatWeekday(instant: Instant, language: Language): string {
  return WEEKDAYS[language][wallClock(instant).day()] ?? '';
}

/** `6 January, 4:00 pm`: for text that is read later, such as a notification or a shared message. */
export function formatDateTime(instant: Instant, language: Language): string {
  const day = formatDayMonth(instant, language);
  return calendarText(language)('dateAndTime', { day, time: formatTime(instant, language) });
}

/** `4:00 pm tomorrow` within a day of now, else the date and time. */
export function formatWhen(instant: Instant, now: number, language: Language): string {
  const daysAhead = (startOfDay(toDay(instant)) - startOfDay(toDay(now))) / DAY;
  const nearby = NEARBY_DAYS[daysAhead + 1];
  if (!nearby) return formatDateTime(instant, language);
  const t = calendarText(language);
  return t('dayAndTime', { day: t(nearby), time: formatTime(instant, language) });
}

/** `5 min ago` for the last half day, else as `formatWhen`. */
export function formatAgo(instant: Instant, now: number, language: Language): string {
  const age = now - toMillis(instant);
  const t = calendarText(language);
  if (age < MINUTE) return t('justNow');
  if (age < HOUR) return t('minutesAgo', { count: Math.floor(age / MINUTE) });
  if (age < 12 * HOUR) return t('hoursAgo', { count: Math.floor(age / HOUR) });
  return formatWhen(instant, now, language);
}

const numberFormats = new Map<number, Intl.NumberFormat>();

/** `1,234,567.50`. Grouped in threes in every language; the Tamil locale would give 12,34,567. */
export function formatNumber(value: number, decimals = 0): string {
  const format =
    numberFormats.get(decimals) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(decimals, format);
  return format.format(value);
}
