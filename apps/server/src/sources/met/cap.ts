import type { Verdict } from '@lanka/core/alerts/statement';
import { LANGUAGES } from '@lanka/core/locales/language';
import { DISTRICT_IDS, type DistrictId } from '@lanka/core/places/districts';
import { findDivision } from '@lanka/core/places/divisionNames';
import { DIVISIONS } from '@lanka/core/places/divisions';
import { polygonContains } from 'd3-polygon';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { Origin } from '../../ports';
import { districtsAndProvincesIn } from '../printed/places';
import { COASTAL, hazardIn, weatherVerdict } from './draft';

const LISTS = ['info', 'area', 'polygon'];
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => LISTS.includes(name),
});

const text = z.string().default('');
const time = text.transform((printed) => Date.parse(printed) || null);
const areaSchema = z.object({ areaDesc: text, polygon: z.array(z.string()).default([]) });
const infoSchema = z.object({
  language: text,
  event: text,
  headline: text,
  description: text,
  instruction: text,
  responseType: z.unknown().optional(),
  severity: text,
  effective: time,
  onset: time,
  expires: time,
  area: z.array(areaSchema).default([]),
});
const messageSchema = z.object({
  alert: z.object({
    sent: time,
    status: z.string(),
    msgType: z.string(),
    info: z.array(infoSchema).default([]),
  }),
});

const COLOURS = {
  red: /\bred\b|රතු|சிவப்பு/i,
  amber: /amber|ඇම්බර්|ஆம்பர்/i,
  yellow: /yellow/i,
  green: /green|කොළ |பச்சை/i,
};

/** The "Districts:" line names only whole districts. The rest show as divisions or in the polygon. */
function districtsOf({ areaDesc, polygon }: z.infer<typeof areaSchema>): DistrictId[] {
  const [districts = '', divisions = ''] = areaDesc.split(/Divisional Secretariats? ?:/i);
  const rings = polygon.map((ring) =>
    ring.split(/\s+/).map((pair) => pair.split(',').map(Number) as [number, number]),
  );
  const inside = DIVISIONS.filter(({ lat, lon }) =>
    rings.some((ring) => polygonContains(ring, [lat, lon])),
  );
  const named = divisions.split(',').flatMap((name) => findDivision(name) ?? []);
  return [
    ...districtsAndProvincesIn(districts),
    ...[...inside, ...named].map((each) => each.district),
  ];
}

/** Reads a CAP 1.1 or 1.2 message. Throws on XML that is not whole. */
export function readCap(xml: string, { url }: Origin): Verdict {
  const { sent, status, msgType, info } = messageSchema.parse(parser.parse(xml, true)).alert;
  if (status !== 'Actual' || !['Alert', 'Update', 'Cancel'].includes(msgType))
    return { kind: 'not an alert' };
  const main = info.find((each) => /^(en|$)/.test(each.language)) ?? info[0];
  if (!main || !sent) return { kind: 'unreadable', reason: 'It has no content or no sending time' };

  const title = `${main.event} ${main.headline}`;
  const hazard = hazardIn(title) ?? 'weather';
  const named = main.area.flatMap(districtsOf);
  if (hazard === 'tsunami' && /no tsunami threat/i.test(title + main.description))
    return { kind: 'not an alert' };
  if (hazard !== 'tsunami' && /rough sea|marine|naval|fisher/i.test(title))
    return { kind: 'not an alert' };

  // An Amber message has CAP severity Severe, so the headline's colour comes first.
  const printed = Object.entries(COLOURS).find(([, word]) => word.test(main.headline))?.[0];
  const over = msgType === 'Cancel' || main.responseType === 'AllClear';
  const bodies = info.map((each) => [
    LANGUAGES.find((code) => each.language.startsWith(code)) ?? 'en',
    `${each.description}\n${each.instruction}`.trim(),
  ]);
  return weatherVerdict({
    hazard,
    colour: over ? 'green' : (printed ?? (main.severity === 'Extreme' ? 'red' : 'amber')),
    districts:
      hazard === 'tsunami' && named.length === 0
        ? COASTAL
        : DISTRICT_IDS.filter((id) => named.includes(id)),
    issuedAt: sent,
    from: main.effective ?? main.onset,
    until: main.expires,
    body: Object.fromEntries(bodies),
    url,
  });
}
