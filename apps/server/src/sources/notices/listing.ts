import { load } from 'cheerio/slim';
import type { Origin } from '../../ports';
import { instantOf } from '../printed/times';

/** The documents on one page of a DMC report list, newest first. Throws on a page with no list. */
export function readListing(html: string, address: string): Origin[] {
  const $ = load(html);
  const rows = $('table.mtable tr[class^=rowdate]').toArray();
  if (rows.length === 0) throw new Error('The page holds no report list');
  return rows.flatMap((row) => {
    const [, date = '', time] = $(row)
      .find('td')
      .toArray()
      .map((cell) => $(cell).text().trim());
    const href = $(row).find('a[href]').attr('href');
    const url = href && URL.parse(href, address);
    if (!url || !/^https?:$/.test(url.protocol)) return [];
    // The row's time is typed by hand; the file's name ends in the time of its upload.
    const uploaded = /__(\d{10})\.\w+$/.exec(url.pathname)?.[1];
    return { url: url.href, postedAt: uploaded ? Number(uploaded) * 1000 : instantOf(date, time) };
  });
}
