import type { Verdict } from '@lanka/core/alerts/statement';
import { describeError } from '../../errors';
import type { DocumentReader, Origin } from '../../ports';
import { readFloodNotice } from '../flood/read';
import { readLandslide } from '../landslide/read';
import { readBulletin } from '../met/bulletin';
import { readCap } from '../met/cap';
import { extractPdf } from '../pdf/extract';

const WARNING_WORDS =
  /landslide early warning|\b(?:warning|advisory) for (?:severe|heavy|strong|cyclon|flood)|evacuat/i;
const ROUTINE_WORDS =
  /forecast|water level|rainfall|fisher|air quality|situation report|කාලගුණ|வானிலை/i;

function readText(text: string, origin: Origin): Verdict {
  const verdict = readFloodNotice(text, origin) ?? readBulletin(text, origin);
  if (verdict) return verdict;
  // A scan, an error page or a new kind of notice: silence about it must not look safe.
  if (WARNING_WORDS.test(text) || !ROUTINE_WORDS.test(text))
    return { kind: 'unreadable', reason: 'It is in no known form' };
  return { kind: 'not an alert' };
}

/** Reads a PDF, a CAP message or extracted text. Its content decides, as titles are typed freely. */
export const readDocument: DocumentReader = async ({ bytes, url, postedAt }) => {
  const origin = { url, postedAt };
  try {
    if (Buffer.from(bytes.subarray(0, 1024)).includes('%PDF-')) {
      const pdf = await extractPdf(bytes);
      return readLandslide(pdf, origin) ?? readText(pdf.text, origin);
    }
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.includes('emergency:cap:1.') ? readCap(text, origin) : readText(text, origin);
  } catch (error) {
    return { kind: 'unreadable', reason: describeError(error).slice(0, 200) };
  }
};
