import { fork, type ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import { workerEntry } from '../../paths';
import type { PdfDocument } from './document';

const TIME_LIMIT = 30_000;
/** The process is kept this long for the next PDF, and then gives its memory back. */
const IDLE_LIMIT = 5000;

const oneAtATime = pLimit(1);
let reader: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;

function startReader(): ChildProcess {
  const { path, execArgv } = workerEntry('sources/pdf/extract.worker');
  const child = fork(path, {
    execArgv,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.on('error', () => child.kill('SIGKILL'));
  child.channel?.unref();
  return child;
}

function ask(bytes: Uint8Array): Promise<PdfDocument> {
  clearTimeout(idle);
  const child = reader?.connected && !reader.killed ? reader : (reader = startReader());
  const stop = (): boolean => child.kill('SIGKILL');
  const limit = setTimeout(stop, TIME_LIMIT);
  child.ref();
  return new Promise<PdfDocument>((resolve, reject) => {
    child.once('message', (reply: PdfDocument | string) =>
      typeof reply === 'string' ? reject(new Error(reply)) : resolve(reply),
    );
    child.once('exit', () => reject(new Error('The PDF took too much time or memory')));
    child.send(bytes);
  }).finally(() => {
    clearTimeout(limit);
    child.unref();
    child.removeAllListeners('message').removeAllListeners('exit');
    idle = setTimeout(stop, IDLE_LIMIT).unref();
  });
}

/** Reads a PDF in a process of its own, within 30 seconds and 700 MB. */
export function extractPdf(bytes: Uint8Array): Promise<PdfDocument> {
  return oneAtATime(ask, bytes);
}
