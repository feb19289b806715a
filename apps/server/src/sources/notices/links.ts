import { DAY } from '@lanka/core/time';
import { describeError } from '../../errors';
import type { Intake, Origin } from '../../ports';
import type { Poll } from '../source';
import { readDocument } from './read';

/** A download that fails or cannot be read is tried this often, since it may have been cut short. */
const TRIES = 3;

/** No notice stays in force longer, so older links are left alone. */
export const OLDEST = 5 * DAY;

/**
 * Fetches and hands in the linked documents that are new, oldest first. One that fails holds up no
 * other: it is tried at the next polls, and then handed in as unread.
 */
export async function takeInLinks(
  source: string,
  links: Origin[],
  poll: Poll,
  intake: Intake,
): Promise<void> {
  const earlier = (poll.memo ?? {}) as Record<string, number>;
  const tries: Record<string, number> = {};
  const known = await intake.known(links.map(({ url }) => url));
  const wanted = links.filter(({ url }) => !known.has(url) || earlier[url]).reverse();
  let problem: string | undefined;

  for (const link of wanted) {
    const attempt = (earlier[link.url] ?? 0) + 1;
    const fetched = await poll.fetch(link.url).catch((error: unknown) => describeError(error));
    poll.signal.throwIfAborted();
    const failed = typeof fetched === 'string';
    const document = { source, ...link, bytes: failed ? new Uint8Array() : fetched.bytes };
    const verdict = failed
      ? { kind: 'unreadable' as const, reason: fetched }
      : await readDocument(document);
    if (!failed || attempt >= TRIES) await intake.accept(document, verdict);
    if (verdict.kind === 'unreadable' && attempt < TRIES) {
      tries[link.url] = attempt;
      problem = verdict.reason;
    }
  }
  poll.memo = tries;
  if (problem) throw new Error(`A document will be tried again: ${problem}`);
}
