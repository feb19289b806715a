import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Env } from '../config';
import { PACKAGE_ROOT } from '../paths';

export const CLI = join(PACKAGE_ROOT, 'dist/cli.js');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed and logged. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The built server as a process of its own. Sources are off unless `SOURCES` names them. */
export async function spawnServer(
  env: Env,
  command: 'serve' | 'demo' = 'serve',
  cli = CLI,
): Promise<ServerProcess> {
  // Started away from the checkout, so that a developer's `.env` is not read.
  const child = spawn(process.execPath, [cli, command], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', SOURCES: 'none', ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk;
        const address = /is at (http\S+)\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });

  return {
    url,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
