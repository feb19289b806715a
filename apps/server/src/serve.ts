import { collectDefaultMetrics } from 'prom-client';
import type { Server } from './server';

/** After this long, a shutdown that is still waiting for something gives up. */
const SHUTDOWN_MS = 20_000;

/** Prints where a server is, and keeps it running until the process is asked to stop. */
export function runUntilStopped(server: Pick<Server, 'url' | 'context' | 'close'>): void {
  collectDefaultMetrics({ register: server.context.metrics });
  console.log(`Sri Lanka Public Information is at ${server.url}`);

  let stopping = false;
  async function stop(): Promise<void> {
    // Under npm, one Ctrl-C arrives twice.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    await server.close();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
