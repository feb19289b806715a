import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PACKAGE_ROOT } from '@lanka/server/paths';
import { spawnServer } from '@lanka/server/testing/process';
import { expect, onTestFinished, test } from 'vitest';

// Without the variables of the npm and the test runner that started this suite.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(?!config_(registry|cache|userconfig))|NODE_ENV|VITEST|INIT_CWD)/.test(name),
  ),
);
const npm = (cwd, ...options) =>
  promisify(execFile)('npm', options, { cwd, env, maxBuffer: 2 ** 26 });

async function tarball(folder) {
  await npm(PACKAGE_ROOT, 'pack', '--pack-destination', folder);
  return join(
    folder,
    (await readdir(folder)).find((name) => name.endsWith('.tgz')),
  );
}

async function expectAppAndApi(url) {
  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], url));
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ status: 'ok' });
}

test.each([
  ['the tarball', tarball],
  ['a git address', () => `git+file://${PACKAGE_ROOT}`],
])('installed from %s, serve and demo give the API and the web app', async (_name, source) => {
  const folder = await mkdtemp(join(tmpdir(), 'lanka-info-install-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', await source(folder));
  const command = join(folder, 'node_modules/.bin/lanka-info');

  const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, 'serve', command);
  onTestFinished(() => server.stop());
  await expectAppAndApi(server.url);
  expect(await (await fetch(`${server.url}/alerts`)).json()).toEqual([]);

  const demo = await spawnServer({}, 'demo', command);
  onTestFinished(() => demo.stop());
  await expectAppAndApi(demo.url);
  await expect
    .poll(async () => (await fetch(`${demo.url}/alerts?category=landslide`)).json())
    .toContainEqual(expect.objectContaining({ drill: true }));
});
