import type { Verdict } from '@lanka/core/alerts/statement';
import { DISTRICT_IDS, type DistrictId } from '@lanka/core/places/districts';
import { DAY, HOUR } from '@lanka/core/time';
import type { Origin } from '../../ports';
import { englishOf } from '../printed/english';
import { districtsAndProvincesIn } from '../printed/places';
import { DATE, inPostedYear, instantAfter, instantOf, oneLine } from '../printed/times';
import { COASTAL, hazardIn, weatherVerdict } from './draft';

const CODE = /\b(L[A-Z]{2}|M[A-Z]{2}|TC[AW]|WW ?\/ ?[A-Z]|WWO) ?\/ ?\d{2,4} ?\/ ?\d/;
/** The legend prints every colour too, but after a dash. */
const COLOUR = /colou?r ?: ?(red|amber|yellow|green|white)\b/i;
const CALL = /(?:please )?(?:be (?:aware|prepared|alert)|take action) ?[!:.]?/i;
const LEGEND =
  /Colou?r ?: ?[-–] ?(?:Red War?ning \([^)]*\)|Amber Advisory \([^)]*\)|Green Threat is over)|Page \d+ of \d+/gi;
const ISSUED = 'Issued (?:at|on)';
const NOT_AN_ALERT: Verdict = { kind: 'not an alert' };

function validity(
  header: string,
  issuedAt: number,
  postedAt: number | null,
): { from?: number | null; until: number | null } {
  const hours = /valid for (?:the )?next (\d+) ?hours/i.exec(header)?.[1];
  if (hours) return { until: issuedAt + Number(hours) * HOUR };
  const day = new RegExp(`valid for (${DATE})`, 'i').exec(header)?.[1];
  const from = day ? inPostedYear(instantOf(day), postedAt) : null;
  if (from) return { from: from < issuedAt + 3 * DAY ? from : null, until: from + DAY };
  return { until: inPostedYear(instantAfter(header, 'until|till'), postedAt) };
}

/** The districts of the area line, or null when it names only the sea. */
function landOf(areaLine: string, body: string): DistrictId[] | null {
  const listed = /province|district/i.test(areaLine) ? districtsAndProvincesIn(areaLine) : [];
  if (listed.length > 0) return listed;
  if (
    /\bland\b|(?:entire|whole|all over the|most parts of the|for the) (?:island|country)|island-? ?wide/i.test(
      areaLine,
    )
  ) {
    return [...DISTRICT_IDS];
  }
  if (/\bseas?\b|boats/i.test(areaLine)) return null;
  // Older bulletins have no area line, and name the places in the sentence about the hazard.
  const sentences = body.split(/(?<=[a-z]{2}\.) (?=[A-Z])/).filter((each) => hazardIn(each));
  return sentences.map(districtsAndProvincesIn).find((districts) => districts.length > 0) ?? [];
}

function readTsunami(text: string, english: string, { url, postedAt }: Origin): Verdict {
  const issuedAt = inPostedYear(instantAfter(text, ISSUED), postedAt);
  const over =
    /tsunami (?:threat|warning|watch)[^.]{0,40}(?:is over|cancel|withdrawn|lifted)/i.test(text);
  if (!over && /no tsunami threat/i.test(text)) return NOT_AN_ALERT;
  // A false tsunami alarm does harm, so anything in doubt goes to people as the original instead.
  const inDoubt =
    !over &&
    /\b(?:no|not)\b[^.]{0,40}tsunami|exercise only|tsunami (?:exercise|drill)|\btest\b|\bwhite\b/i.test(
      text,
    );
  const threat =
    !inDoubt && /tsunami (?:warning|watch|threat|alert)\b(?! (?:cent|system|tower))/i.test(text);
  if (!issuedAt || !threat)
    return { kind: 'unreadable', reason: 'A tsunami bulletin in an unknown form', tsunami: true };
  const named = /district|province/i.test(english)
    ? districtsAndProvincesIn(english.replace(/Colombo[ -]?0?7/g, ''))
    : [];
  const colour = /\b(red|amber|yellow)\b/i.exec(text)?.[1]?.toLowerCase() ?? '';
  const districts = named.length > 0 ? named : COASTAL;
  return weatherVerdict({
    hazard: 'tsunami',
    colour: over ? 'green' : colour,
    districts,
    issuedAt,
    until: instantAfter(text, 'until|till'),
    body: { en: english },
    url,
  });
}

/** Reads the English page of a Met Department bulletin. Null when the text is not one. */
export function readBulletin(document: string, origin: Origin): Verdict | null {
  const whole = oneLine(document);
  const text = oneLine(englishOf(document).replace(LEGEND, ''));
  const code = CODE.exec(whole)?.[1];
  if (!code && /tsunami/i.test(whole)) return readTsunami(whole, text, origin);
  const colour = COLOUR.exec(text);
  if (!code && !(colour && /early warning cent/i.test(text))) return null;
  // Sea bulletins, outlooks, and the Sinhala or Tamil twin of a bulletin that has its own row.
  if (/^(M|LSA|WWO)/.test(code ?? '') || !/Issued|Advisory for|Warning for/i.test(text))
    return NOT_AN_ALERT;

  const rest = text.slice((colour?.index ?? 0) + (colour?.[0].length ?? 0)).trim();
  const issuedAt = inPostedYear(instantAfter(rest, ISSUED), origin.postedAt);
  if (!colour?.[1] || !issuedAt)
    return { kind: 'unreadable', reason: 'Its colour or issue time is missing' };
  if (/white/i.test(colour[1])) return NOT_AN_ALERT;

  const start = rest.search(new RegExp(ISSUED, 'i'));
  const call = CALL.exec(rest.slice(start));
  const header = rest.slice(start, start + (call?.index ?? 300));
  const districts = landOf(header, rest.slice(start + header.length));
  if (!districts) return NOT_AN_ALERT;
  return weatherVerdict({
    hazard: hazardIn(rest.slice(0, start)) ?? hazardIn(rest.slice(start, start + 600)) ?? 'weather',
    colour: colour[1].toLowerCase(),
    districts,
    issuedAt,
    ...validity(header, issuedAt, origin.postedAt),
    body: { en: rest },
    url: origin.url,
  });
}
