import type { Statement } from '@lanka/core/alerts/statement';
import { toMillis, type Instant } from '@lanka/core/time';
import type { Env } from '../config';
import { startServer, type Server } from '../server';
import { fetchFromLoopback } from '../sources/fetcher';
import { createStorage, type Storage } from './storage';

export interface TestClock {
  now(): number;
  set(instant: Instant): void;
  advance(millis: number): void;
}

export function testClock(start: Instant): TestClock {
  let time = toMillis(start);
  return {
    now: () => time,
    set: (instant) => void (time = toMillis(instant)),
    advance: (millis) => void (time += millis),
  };
}

export interface TestServer extends Server {
  /** Polls the named sources, or all that are on, and waits until the API shows the result. */
  poll(...ids: string[]): Promise<void>;
  /** Applies a statement as a source would, and waits until the API shows it. */
  publish(statement: Partial<Statement>): Promise<void>;
  /** The JSON at a path. Throws on a refusal. */
  get<T>(path: string): Promise<T>;
}

interface TestOptions {
  /** Sources are off unless `SOURCES` names them, and can reach loopback only. */
  env?: Env;
  clock?: Pick<TestClock, 'now'>;
  drill?: boolean;
  /** To restart on the same data. The caller removes it. */
  storage?: Storage;
}

/** The real server on a free port, with a database of its own. */
export async function startTestServer({
  env,
  clock,
  drill,
  storage,
}: TestOptions = {}): Promise<TestServer> {
  const data = storage ?? (await createStorage());
  const removeOwn = async (): Promise<void> => (storage ? undefined : data.remove());
  const server = await startServer({
    env: { PORT: '0', SOURCES: 'none', LOG_LEVEL: 'error', ...data.env, ...env },
    now: clock?.now,
    drill,
    fetcher: fetchFromLoopback,
    manualPolling: true,
  }).catch(async (error: unknown) => {
    await removeOwn();
    throw error;
  });

  return {
    ...server,
    async poll(...ids) {
      await server.poller.pollNow(ids.length > 0 ? ids : undefined);
      await server.context.changes.catchUp();
    },
    async publish(statement) {
      await server.alerts.intake.apply('test', { drafts: [], liftings: [], ...statement });
      await server.context.changes.catchUp();
    },
    async get(path) {
      const reply = await server.api.inject(path);
      if (reply.statusCode !== 200) throw new Error(`${path}: ${reply.body}`);
      return reply.json();
    },
    close: () => server.close().finally(removeOwn),
  };
}
