// The process that reads PDFs. A second thread watches its memory, because a decompression bomb
// never yields and its buffers lie outside any heap limit.
import { setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';
import { describeError } from '../../errors';
import { readPages } from './pages';

const MOST_BYTES = 700_000_000;

setPriority(15);
new Worker(
  `setInterval(() => process.memoryUsage.rss() > ${MOST_BYTES} && process.kill(process.pid, 'SIGKILL'), 50)`,
  { eval: true, execArgv: [] },
).unref();

process.on('message', async (bytes: Uint8Array) => {
  const reply = await readPages(new Uint8Array(bytes)).catch(describeError);
  process.send?.(reply);
});
