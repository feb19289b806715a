import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { readConfig, type Env } from '../config';
import { describeError, UsageError } from '../errors';
import { createDatabase, databaseFolder, openDatabase } from './embedded';
import { lockFolder } from './folderLock';

/** Runs one of PostgreSQL's own programs, keeping the password out of the process list. */
async function runOn(address: string, program: string, options: string[]): Promise<void> {
  const url = new URL(address);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(program, [`--dbname=${url.href}`, ...options], { env }).catch(
    (error: { stderr?: string }) => {
      throw new UsageError(`${program} failed: ${error.stderr || describeError(error)}`);
    },
  );
}

async function dumpEmbedded(dataDir: string, file: string): Promise<void> {
  const folder = databaseFolder(dataDir);
  if (!existsSync(folder)) throw new UsageError(`${dataDir} holds no database`);
  const unlock = await lockFolder(dataDir);
  const database = await openDatabase(folder);
  const dump = await database.dumpDataDir('gzip');
  await database.close().finally(unlock);
  await writeFile(file, dump.stream(), { flush: true });
}

export async function backUp(env: Env, file: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = readConfig(env);
  if (existsSync(file)) throw new UsageError(`${file} exists already. Choose a new name.`);
  // It holds people's addresses and the signing key, so only its owner may read it.
  const unfinished = `${file}.part`;
  await writeFile(unfinished, '', { mode: 0o600 }).catch((error: unknown) => {
    throw new UsageError(`Cannot write ${file}: ${describeError(error)}`);
  });
  try {
    if (DATABASE_URL)
      await runOn(DATABASE_URL, 'pg_dump', ['--format=custom', `--file=${unfinished}`]);
    else await dumpEmbedded(DATA_DIR, unfinished);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** Never overwrites: a database that holds anything makes it fail and stay as it was. */
export async function restore(env: Env, file: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = readConfig(env);
  if (!existsSync(file)) throw new UsageError(`There is no file ${file}`);
  if (DATABASE_URL)
    return runOn(DATABASE_URL, 'pg_restore', ['--single-transaction', '--no-owner', '--', file]);

  const folder = databaseFolder(DATA_DIR);
  if (existsSync(folder))
    throw new UsageError(`${DATA_DIR} holds a database. Move it away, or set another DATA_DIR.`);
  const unlock = await lockFolder(DATA_DIR);
  await createDatabase(folder, file)
    .catch(() => {
      throw new UsageError(`${file} is not a whole backup of an embedded database`);
    })
    .finally(unlock);
}
