import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

// The server runs from `src/` in tests, and otherwise from the flat bundle in `dist/`.
const BUNDLED = import.meta.url.endsWith('.js');

export const PACKAGE_ROOT = join(import.meta.dirname, BUNDLED ? '..' : '../../..');
export const MIGRATIONS_DIR = join(PACKAGE_ROOT, 'apps/server/migrations');
export const WEB_DIR = join(PACKAGE_ROOT, 'dist/web');

export const VERSION: string = JSON.parse(
  readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8'),
).version;

/** How to start a `*.worker.ts` file, named from `src/` without its extension. */
export function workerEntry(name: `${string}.worker`): { path: string; execArgv: string[] } {
  return BUNDLED
    ? { path: join(import.meta.dirname, `${basename(name)}.js`), execArgv: [] }
    : { path: join(import.meta.dirname, `${name}.ts`), execArgv: ['--import', 'tsx'] };
}
