import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Env } from '../config';
import { openEmbedded } from '../db/embedded';
import { MIGRATIONS_DIR, PACKAGE_ROOT } from '../paths';

export interface Storage {
  /** `DATA_DIR`, and `DATABASE_URL` when the suite runs on PostgreSQL. */
  env: Env & { DATA_DIR: string };
  remove(): Promise<void>;
}

const scratch = (): Promise<string> => mkdtemp(join(tmpdir(), 'lanka-info-test-'));

/** Copying a migrated database takes a tenth of the time of making one. */
async function embeddedTemplate(): Promise<string> {
  const hash = createHash('sha1').update(readFileSync(join(MIGRATIONS_DIR, 'meta/_journal.json')));
  const template = join(PACKAGE_ROOT, '.cache', `database-${hash.digest('hex')}`);
  if (existsSync(template)) return template;
  const unfinished = `${template}-${randomBytes(4).toString('hex')}`;
  await (await openEmbedded(unfinished)).close();
  // Another test file may have finished first.
  await rename(unfinished, template).catch(() => rm(unfinished, { recursive: true }));
  return template;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of a test's own: on the given PostgreSQL server, else embedded. */
export async function createStorage(postgres = process.env.TEST_DATABASE_URL): Promise<Storage> {
  const DATA_DIR = await scratch();
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgres) {
    await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomBytes(6).toString('hex')}`;
  await administer(postgres, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(name, postgres).href },
    async remove() {
      await administer(postgres, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
