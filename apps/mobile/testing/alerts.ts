import { CATEGORIES, type Alert } from '@lanka/core/alerts/schema';
import { alertTitle } from '@lanka/core/alerts/title';
import type { SourceStatus } from '@lanka/core/sources/schema';
import { HOUR, MINUTE, toIso } from '@lanka/core/time';

/** 4:30 pm in Sri Lanka. The records below are current at this time. */
export const NOW = Date.parse('2027-01-06T16:30:00+05:30');

/** A Level 2 landslide warning for Ratnapura, unless `changes` says otherwise. */
export function anAlert(changes: Partial<Alert> = {}): Alert {
  const alert = {
    id: 'landslide-ratnapura',
    category: 'landslide',
    hazard: 'landslide',
    basis: 'notice',
    severity: 'warning',
    level: 'Level 2',
    body: { en: 'Be ready to move to a safe location.' },
    issuer: 'National Building Research Organisation',
    districts: ['ratnapura'],
    areas: [],
    issuedAt: toIso(NOW - 30 * MINUTE),
    effectiveFrom: toIso(NOW - 30 * MINUTE),
    validUntil: toIso(NOW + 23.5 * HOUR),
    retireAt: null,
    status: 'active',
    sourceUrl: 'https://example.lk/notice.pdf',
    revision: 1,
    raisedIn: 1,
    ...changes,
  } satisfies Omit<Alert, 'title'>;
  return { title: alertTitle(alert), ...alert };
}

/** A source of every category that was read a minute ago, unless `changes` says otherwise. */
export function aSource(changes: Partial<SourceStatus> = {}): SourceStatus {
  return {
    id: 'notices',
    name: 'Disaster Management Centre',
    topic: 'alerts',
    categories: [...CATEGORIES],
    state: 'ok',
    lastSuccessAt: toIso(NOW - MINUTE),
    staleAt: toIso(NOW + 9 * MINUTE),
    problem: null,
    unread: [],
    ...changes,
  };
}
