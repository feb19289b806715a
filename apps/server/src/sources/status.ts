import {
  sourceStatusSchema,
  type SourceStatus,
  type UnreadNotice,
} from '@lanka/core/sources/schema';
import { toIso } from '@lanka/core/time';
import { desc, eq } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import { z } from 'zod';
import type { Context } from '../context';
import { keepSnapshot } from '../db/snapshot';
import { documents, sourceStates } from '../db/tables/sources';
import { PUBLIC_READ, type Api } from '../http/api';
import { readyReplies, type ReadyReplies } from '../http/ready';
import type { PlacedSource } from './selection';

interface Known {
  states: { id: string; lastSuccessAt: number | null; problem: string | null }[];
  unread: UnreadNotice[];
  replies: ReadyReplies;
}

const SHARED_SECONDS = 5;
const MOST_UNREAD = 20;

async function load({ db }: Context): Promise<Known> {
  const { id, lastSuccessAt, problem } = sourceStates;
  const states = await db.select({ id, lastSuccessAt, problem }).from(sourceStates);
  const { source, url, seenAt, tsunami } = documents;
  const notices = await db
    .select({ id: documents.id, source, url, seenAt, tsunami })
    .from(documents)
    .where(eq(documents.unread, true))
    .orderBy(desc(tsunami), desc(seenAt))
    .limit(MOST_UNREAD);
  const unread = notices.map((notice) => ({ ...notice, seenAt: toIso(notice.seenAt) }));
  return { states, unread, replies: readyReplies(SHARED_SECONDS, 2) };
}

function statusOf({ source, address }: PlacedSource, known: Known, now: number): SourceStatus {
  const { lastSuccessAt = null, problem = null } =
    known.states.find(({ id }) => id === source.id) ?? {};
  const unread = known.unread.filter((notice) => notice.source === source.id);
  const staleAt = lastSuccessAt === null ? null : lastSuccessAt + source.staleAfterMs;
  const working = problem || unread.length > 0 ? 'degraded' : 'ok';
  const state = staleAt === null || now >= staleAt ? 'stale' : working;
  return {
    id: source.id,
    name: source.name,
    topic: source.topic,
    categories: source.categories ?? [],
    state: address ? state : 'off',
    lastSuccessAt: lastSuccessAt === null ? null : toIso(lastSuccessAt),
    staleAt: staleAt === null ? null : toIso(staleAt),
    problem,
    unread,
  };
}

/** `GET /sources`, and the same freshness as a metric. */
export async function sourceRoutes(
  api: Api,
  context: Context,
  placed: PlacedSource[],
): Promise<void> {
  const known = await keepSnapshot(context, 'sources', () => load(context));

  api.get(
    '/sources',
    { config: PUBLIC_READ, schema: { response: { 200: z.array(sourceStatusSchema) } } },
    (request, reply) => {
      // Keyed by the time, so that sources go stale by the clock even while the database is down.
      const now = context.now();
      const moment = String(Math.floor(now / (SHARED_SECONDS * 1000)));
      known.value
        .replies(moment, () => placed.map((each) => statusOf(each, known.value, now)))
        .send(request, reply);
    },
  );

  new Gauge({
    name: 'lanka_source_age_seconds',
    help: 'Time since each source that is on was last read; +Inf if never',
    labelNames: ['source'],
    registers: [context.metrics],
    collect() {
      for (const { source } of placed.filter(({ address }) => address)) {
        const last = known.value.states.find(({ id }) => id === source.id)?.lastSuccessAt;
        this.set({ source: source.id }, (context.now() - (last ?? -Infinity)) / 1000);
      }
    },
  });
}
