import { HOUR, toIso, toMillis } from '../time';
import type { Draft } from './statement';

/** A made-up draft for tests and benchmarks: Level 1 in Ratnapura for a day, unless told otherwise. */
export function exampleDraft(fields: Partial<Draft> & Pick<Draft, 'issuedAt'>): Draft {
  return {
    subject: `landslide:${fields.districts?.[0] ?? 'ratnapura'}`,
    category: 'landslide',
    hazard: 'landslide',
    basis: 'notice',
    severity: 'advisory',
    level: null,
    body: {},
    issuer: 'National Building Research Organisation',
    districts: ['ratnapura'],
    areas: [],
    effectiveFrom: fields.issuedAt,
    validUntil: toIso(toMillis(fields.issuedAt) + 24 * HOUR),
    retireAt: null,
    sourceUrl: 'https://publisher.example/notice.pdf',
    ...fields,
  };
}
