import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError, UsageError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Connection } from './database';

const RECONNECT_MS = 1000;

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(client: pg.Client): Promise<void> {
  await client.connect().catch((error: unknown) => {
    throw new UsageError(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function connectPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const options = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const onLost = (error: unknown): void =>
    log.warn(`Database connection lost: ${describeError(error)}`);
  await migrateAlone(new pg.Client(options).on('error', onLost));

  const pool = new pg.Pool(options).on('error', () => {});
  pool.on('connect', (client) => client.on('error', onLost));
  let listener: pg.Client | undefined;
  let closed = false;

  const listen: Connection['listen'] = async (channel, onMessage, onGap) => {
    const client = (listener = new pg.Client(options).on('error', onLost));
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', async () => {
      while (!closed) {
        try {
          await listen(channel, onMessage, onGap);
          return onGap();
        } catch {
          await sleep(RECONNECT_MS);
        }
      }
    });
  };

  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    async query(text, values) {
      const client = await pool.connect();
      try {
        const results = [await client.query(text, values)].flat();
        client.release();
        return { rows: results.flatMap(({ rows }) => rows) };
      } catch (error) {
        // A script that failed after its BEGIN would hand an aborted transaction to the next user.
        client.release(true);
        throw error;
      }
    },
    listen,
    async close() {
      closed = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
