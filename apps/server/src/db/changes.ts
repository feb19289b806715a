import { sql } from 'drizzle-orm';
import type { Connection, Db } from './database';

const CHANNEL = 'changes';

/** Tells every process, this one included, that the rows behind a topic have changed. */
export interface Changes {
  /** Inside a transaction, the message goes out only if it commits. */
  announce(tx: Db, topic: string): Promise<void>;
  on(topic: string, listener: () => unknown): void;
  /** Runs a topic's listeners, or all, and waits for them, as after a gap in which messages were lost. */
  catchUp(topic?: string): Promise<void>;
}

export async function followChanges(connection: Connection): Promise<Changes> {
  const listeners: { topic: string; listener: () => unknown }[] = [];
  async function catchUp(only?: string): Promise<void> {
    const due = listeners.filter(({ topic }) => topic === (only ?? topic));
    await Promise.all(due.map(({ listener }) => listener()));
  }
  await connection.listen(CHANNEL, catchUp, catchUp);
  return {
    async announce(tx, topic) {
      await tx.execute(sql`select pg_notify(${CHANNEL}, ${topic})`);
    },
    on: (topic, listener) => void listeners.push({ topic, listener }),
    catchUp,
  };
}
