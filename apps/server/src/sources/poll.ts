import { ownHosts, type Fetched, type Fetcher, type FetchOptions } from './fetcher';
import type { Poll, Source } from './source';

type Conditions = Record<string, Record<string, string>>;

interface PollOptions {
  source: Source;
  address: string;
  state: { memo: unknown; conditions: Conditions };
  fetcher: Fetcher;
  signal: AbortSignal;
}

function conditionsOf({ headers }: Fetched): Record<string, string> {
  const etag = headers.get('etag');
  const modified = headers.get('last-modified');
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}

/** One poll's tools, and the conditional headers to keep if it succeeds. */
export function createPoll({ source, address, state, fetcher, signal }: PollOptions): {
  poll: Poll;
  conditions: Conditions;
} {
  const isAllowed = ownHosts(address, source.otherHosts);
  const conditions: Conditions = {};

  const fetch = (url: string, options?: FetchOptions): Promise<Fetched> =>
    fetcher(new URL(url, address).href, isAllowed, { signal, ...options });

  async function fetchIfChanged(url: string, options?: FetchOptions): Promise<Fetched | null> {
    const known = state.conditions[url] ?? {};
    const fetched = await fetch(url, { ...options, headers: { ...options?.headers, ...known } });
    const unchanged = fetched.status === 304;
    conditions[url] = unchanged ? known : conditionsOf(fetched);
    return unchanged ? null : fetched;
  }

  return { poll: { address, signal, fetch, fetchIfChanged, memo: state.memo }, conditions };
}
