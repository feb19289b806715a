import type { Draft, Lifting, Verdict } from '@lanka/core/alerts/statement';
import { DAY, HOUR, toIso } from '@lanka/core/time';
import type { Origin } from '../../ports';
import { englishOf } from '../printed/english';
import {
  DATE,
  inPostedYear,
  instantAfter,
  instantOf,
  oneLine,
  possibleEnd,
  TIME,
} from '../printed/times';
import { basinsIn, spillSubject, type Basin } from './basins';
import { floodPlaces } from './places';

const HEADING =
  /Flood Warning ?(?:Message|Notice)? ?:? ?(?:Number|Bulletin No\.?|No\.?) ?[-:–]? ?(\d+) Colou?r ?[-:–]? ?(Amber|Red|Yellow)/i;
const OUTLOOK = /Early Advisory for Flood|Prior Flood Warning/i;
const REFERENCE = String.raw`103 ?\(V\)`;
const STATIONERY =
  /(?:Managing|Manage) Rain Water|IRRIGATION DEPARTMENT|Director of Irrigation|DI\/Hydro\/103 ?\(V\) \d{4}|Time ?:|\[…\]/;
const SPILL =
  /((?:[A-Z][a-z]+ ){1,2})(?:[Rr]eservoir|[Tt]ank)\b(?:[^.]|\.\d)*?([\d,]{3,}) ?(?:cubic feet|cusec)/g;
const GATES =
  /(?:spill|sluice) gates (?:of|at|in) (?:the )?((?:[A-Z][a-z]+ ){1,2})(?:[Rr]eservoir|[Tt]ank)/g;

const unreadable = (reason: string): Verdict => ({ kind: 'unreadable', reason });
const numberedRivers = (text: string): Basin[] =>
  [...text.matchAll(/\b\d{1,2}\. ?(\D{5,60})/g)].flatMap(([, item = '']) =>
    basinsIn(item.slice(0, 50)).slice(0, 1),
  );

/** The date stands beside the reference and the time after "Time", anywhere in the text. */
function issueTime(text: string, end: number | null): number | null {
  const beside = new RegExp(`${REFERENCE} (${DATE})|(${DATE}) \\S*${REFERENCE}`, 'gi');
  // An extension quotes the date of the notice before it, so the latest is its own.
  const dates = [...text.matchAll(beside)].map(([, after, before]) => after ?? before ?? '');
  const time = new RegExp(`\\bTime ?:?[-–]? ?(${TIME})`, 'i').exec(text)?.[1];
  const instantsOn = (days: string[]): number[] =>
    time ? days.flatMap((day) => instantOf(day, time) ?? []) : [];
  // Read by position, the two can lie apart. Any date well before the notice's end may then be it.
  const loose = instantsOn(text.match(/\d{4}[./]\d\d[./]\d\d/g) ?? []).filter(
    (each) => each <= (end ?? Infinity) - 6 * HOUR,
  );
  const instants = dates.length > 0 ? instantsOn(dates) : loose;
  return instants.length > 0 ? Math.max(...instants) : instantAfter(text, 'Issued at');
}

/** The run of English prose, without the letterhead around it. */
function bodyOf(document: string): string {
  const parts = englishOf(document)
    .split(STATIONERY)
    .filter(
      (part) =>
        /\b(?:the|of|in)\b.{80}/.test(part.replace(HEADING, '')) &&
        /flood/i.test(part) &&
        /[a-z]{3}\./.test(part),
    );
  return oneLine(
    parts
      .map((part) =>
        part
          .replace(/^.*(?:Prosperous|Colour ?[-:–]? ?\w+)/, '')
          .replace(/^[^A-Z]*(?:[AP]\.?M\b)?/, ''),
      )
      .join(' '),
  );
}

function withdrawal(text: string, issuedAt: number): Verdict {
  const base = { at: toIso(issuedAt), basis: 'notice' as const };
  const listed = numberedRivers(text);
  const liftings: Lifting[] = OUTLOOK.test(text)
    ? [{ ...base, subject: 'flood:outlook' }]
    : (listed.length > 0 ? listed : basinsIn(text)).map(({ id }) => ({ ...base, basin: id }));
  return liftings.length > 0
    ? { kind: 'withdrawal', drafts: [], liftings }
    : unreadable('The withdrawal names no river');
}

function spillsOf(flood: Draft, body: string): Draft[] {
  const drafts = [...body.matchAll(GATES), ...body.matchAll(SPILL)].map(
    ([, words = '', rate]): Draft => {
      const name = words.replace(/^The /, '').trim();
      const measurement = rate
        ? { value: Number(rate.replaceAll(',', '')), unit: 'cusec' as const, at: flood.issuedAt }
        : undefined;
      return {
        ...flood,
        subject: spillSubject(name),
        category: 'reservoir_spill',
        hazard: 'spill',
        site: { en: name },
        measurement,
      };
    },
  );
  return [...new Map(drafts.map((draft) => [draft.subject, draft])).values()];
}

/** Reads an Irrigation Department notice. Null when the text is not one. */
export function readFloodNotice(document: string, { url, postedAt }: Origin): Verdict | null {
  const text = oneLine(document);
  const heading = HEADING.exec(text);
  const withdrawn = /(?:Flood Warnings?|Preparedness) Withdraw/i.test(text);
  if (!heading && !withdrawn) {
    return new RegExp(`${REFERENCE}|Flood Warning`).test(text) && /irrigation/i.test(text)
      ? unreadable('It has no English heading')
      : null;
  }
  const end = instantAfter(text, 'Valid (?:till|until)');
  const issuedAt =
    inPostedYear(
      (withdrawn && instantAfter(text, 'Issued at')) || issueTime(text, end),
      postedAt,
    ) ?? postedAt;
  if (!issuedAt) return unreadable('It has no issue time');
  if (withdrawn || !heading) return withdrawal(englishOf(document), issuedAt);

  const body = bodyOf(document);
  const red = /red/i.test(heading[2] ?? '');
  const outlook = OUTLOOK.test(text.slice(Math.max(0, heading.index - 10), heading.index + 300));
  const severity =
    outlook || /yellow/i.test(heading[2] ?? '') ? 'advisory' : red ? 'emergency' : 'warning';
  const until = possibleEnd(inPostedYear(end, postedAt), issuedAt);

  // The body can name the wrong river, so the title after the heading comes first.
  const title =
    /[-–] ?([A-Z][A-Za-z ]{3,40}? Basin\b(?: of \w+ \w+)?)/.exec(text.slice(heading.index))?.[1] ??
    '';
  const basins =
    [basinsIn(title).slice(0, 1), numberedRivers(body), basinsIn(body).slice(0, 1)].find(
      (each) => each.length > 0,
    ) ?? [];
  const places = floodPlaces(
    body,
    basins.flatMap((basin) => basin.districts),
  );

  const drafts = (outlook ? [null] : basins).map((basin): Draft => {
    const own = places.districts.filter(
      (each) => basins.length < 2 || basin?.districts.includes(each),
    );
    return {
      subject: `flood:${basin?.id ?? 'outlook'}`,
      basin: basin?.id,
      followUp: Number(heading[1]) > 1,
      placesInferred: own.length === 0,
      category: 'flood',
      hazard: basin ? 'flood' : 'flood_outlook',
      basis: 'notice',
      severity,
      level: heading[2] ?? null,
      site: basin?.name,
      body: body ? { en: body } : {},
      issuer: 'Irrigation Department',
      districts: own.length > 0 ? own : (basin?.districts ?? []),
      areas: places.areas.map((area) => ({ ...area, severity })),
      issuedAt: toIso(issuedAt),
      effectiveFrom: toIso(issuedAt),
      validUntil: until === null ? null : toIso(until),
      retireAt: until === null ? toIso(issuedAt + 3 * DAY) : null,
      sourceUrl: url,
    };
  });
  const [first] = drafts;
  if (!first || drafts.some((draft) => draft.districts.length === 0))
    return unreadable('It names no known river or place');
  return {
    kind: 'alert',
    drafts: [...drafts, ...(drafts.length === 1 ? spillsOf(first, body) : [])],
    liftings: [],
  };
}
