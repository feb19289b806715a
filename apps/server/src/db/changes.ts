import { sql } from 'drizzle-orm';
import type { Connection, Db } from './database';

const CHANNEL = 'changes';

/** Tells every process, this one included, that the rows behind a topic have changed. */
export interface Changes {
  /** Inside a transaction, the message goes out only if it commits. */
  announce(tx: Db, topic: string): Promise<void>;
  on(topic: string, listener: () => unknown): void;
  /** Runs every listener and waits for them, as after a gap in which messages were lost. */
  catchUp(): Promise<void>;
}

export async function followChanges(connection: Connection): Promise<Changes> {
  const listeners: { topic: string; listener: () => unknown }[] = [];
  async function catchUp(): Promise<void> {
    await Promise.all(listeners.map(({ listener }) => listener()));
  }
  await connection.listen(
    CHANNEL,
    (changed) => listeners.forEach(({ topic, listener }) => topic === changed && listener()),
    catchUp,
  );
  return {
    async announce(tx, topic) {
      await tx.execute(sql`select pg_notify(${CHANNEL}, ${topic})`);
    },
    on: (topic, listener) => void listeners.push({ topic, listener }),
    catchUp,
  };
}
