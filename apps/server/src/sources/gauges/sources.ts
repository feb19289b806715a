import { DAY, HOUR, MINUTE } from '@lanka/core/time';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Intake } from '../../ports';
import type { Poll, Source } from '../source';
import { followGauges, readingSchema, type GaugeStates } from './readings';

const ID = 'irrigation-gauges';
const MOST_PAGES = 20;

const pageSchema = z.object({
  features: z.array(z.object({ attributes: z.unknown() })),
  exceededTransferLimit: z.boolean().optional(),
});

async function rowsSince(poll: Poll, since: number): Promise<unknown[]> {
  const rows: unknown[] = [];
  for (let count = 0; count < MOST_PAGES; count++) {
    const query = new URLSearchParams({
      where: `CreationDate >= TIMESTAMP '${new Date(since).toISOString().slice(0, 19).replace('T', ' ')}'`,
      outFields: `objectid,${Object.keys(readingSchema.shape).join(',')}`,
      orderByFields: 'CreationDate ASC,objectid ASC',
      resultOffset: String(rows.length),
      resultRecordCount: '1000',
      f: 'json',
    });
    const page = pageSchema.safeParse(
      JSON.parse(String((await poll.fetch(`?${query}`)).bytes)),
    ).data;
    if (!page) throw new Error('The gauge layer answered with an error');
    rows.push(...page.features.map((feature) => feature.attributes));
    if (!page.exceededTransferLimit) break;
  }
  return rows;
}

export function gaugeSources({ now }: Context, intake: Intake): Source[] {
  async function poll(run: Poll): Promise<void> {
    const known = (run.memo ?? {}) as GaugeStates;
    const newest = Math.max(now() - 3 * DAY, ...Object.values(known).map(({ at }) => at));
    const readings = (await rowsSince(run, newest - 3 * HOUR))
      .flatMap((row) => readingSchema.safeParse(row).data ?? [])
      .filter((reading) => reading.CreationDate < now() + HOUR);
    const { states, statement } = followGauges(known, readings, new URL('.', run.address).href);
    await intake.apply(ID, statement);
    run.memo = states;
    if (!readings.some((reading) => reading.CreationDate > now() - 12 * HOUR))
      throw new Error('No gauge has reported for 12 hours');
  }

  return [
    {
      id: ID,
      name: 'Irrigation Department river gauges',
      topic: 'alerts',
      categories: ['flood'],
      setting: 'GAUGES_URL',
      defaultAddress:
        'https://services3.arcgis.com/J7ZFXmR8rSmQ3FGf/arcgis/rest/services/gauges_2_view/FeatureServer/0/query',
      everyMs: MINUTE,
      staleAfterMs: 30 * MINUTE,
      poll,
    },
  ];
}
