import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sri Lanka keeps +05:30 all year, so no zone database is needed. */
const OFFSET = 5.5 * HOUR;

/** Milliseconds since the epoch, or an ISO 8601 time with its offset. */
export type Instant = number | string;

export const instantSchema = z.iso.datetime({ offset: true });

export function toMillis(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** A value whose fields (`hour()`, `date()`, `format()`) read as a clock in Sri Lanka does. */
export function wallClock(instant: Instant): Dayjs {
  return dayjs.utc(toMillis(instant) + OFFSET);
}

/** The form that times take in the API: `2027-01-06T16:00:00+05:30`. */
export function toIso(instant: Instant): string {
  return `${wallClock(instant).toISOString().slice(0, 19)}+05:30`;
}

/** The date in Sri Lanka, as `YYYY-MM-DD`. */
export function toDay(instant: Instant): string {
  return toIso(instant).slice(0, 10);
}

/** The midnight in Sri Lanka that starts a `YYYY-MM-DD` date. */
export function startOfDay(day: string): number {
  return Date.parse(`${day}T00:00:00+05:30`);
}

export interface WallTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour?: number;
  minute?: number;
}

/** The instant of a Sri Lankan date and time, or null when there is none such (31 November). */
export function fromWallTime({ year, month, day, hour = 0, minute = 0 }: WallTime): number | null {
  const instant = Date.UTC(year, month - 1, day, hour, minute) - OFFSET;
  const read = wallClock(instant).format('YYYY M D H m');
  return read === [year, month, day, hour, minute].join(' ') ? instant : null;
}
