import { VERSION } from '../paths';

export interface FetchOptions {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
  /** Counted after decompression. The default is 10 MB. */
  maxBytes?: number;
  /** For the whole exchange, so a publisher that drips is cut off too. The default is 30 s. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Fetched {
  /** The address after redirects. */
  url: string;
  status: number;
  headers: Headers;
  bytes: Buffer;
}

export type Fetcher = (
  url: string,
  isAllowed: (url: URL) => boolean,
  options?: FetchOptions,
) => Promise<Fetched>;

/** A failure that says what the publisher did. */
export class FetchFailure extends Error {
  constructor(
    readonly kind: 'status' | 'too large' | 'foreign host',
    message: string,
    readonly response?: Response,
  ) {
    super(message);
  }
}

const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** Accepts the address's own host and port, and the other hosts over HTTPS. */
export function ownHosts(address: string, otherHosts: string[] = []): (url: URL) => boolean {
  const home = URL.parse(address);
  const isOther = (host: string): boolean =>
    otherHosts.some((other) => (other.startsWith('.') ? host.endsWith(other) : host === other));
  return (url) =>
    /^https?:$/.test(url.protocol) &&
    (url.host === home?.host || (url.protocol === 'https:' && isOther(url.host)));
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new FetchFailure('too large', `The reply is over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches within limits of time, size and host. Any status but 2xx and 304 is a failure. */
export const fetchWithinLimits: Fetcher = async (address, isAllowed, options = {}) => {
  const { maxBytes = 10_000_000, timeoutMs = 30_000, headers, signal, ...rest } = options;
  const limit = new AbortController();
  const timer = setTimeout(
    () => limit.abort(new Error(`No whole reply within ${timeoutMs / 1000} s`)),
    timeoutMs,
  );
  const stop = (): void => limit.abort(signal?.reason);
  signal?.throwIfAborted();
  signal?.addEventListener('abort', stop);
  try {
    let url = new URL(address);
    let request = rest;
    for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
      if (!isAllowed(url))
        throw new FetchFailure('foreign host', `${url.host} is not the publisher's own host`);
      const response = await fetch(url, {
        ...request,
        headers: { 'user-agent': `lanka-info/${VERSION}`, ...headers },
        redirect: 'manual',
        signal: limit.signal,
      });
      const { status } = response;
      const location = response.headers.get('location');
      if (location && REDIRECTS.includes(status)) {
        url = new URL(location, url);
        if (status < 307) request = {};
        continue;
      }
      if (!response.ok && status !== 304)
        throw new FetchFailure('status', `${url.host} answered ${status}`, response);
      return {
        url: url.href,
        status,
        headers: response.headers,
        bytes: await readBody(response, maxBytes),
      };
    }
    throw new FetchFailure('status', `More than ${MOST_REDIRECTS} redirects`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
    // Frees the connections of replies whose bodies were not read.
    limit.abort();
  }
};

/** For the demo and the tests, which must never reach a real publisher. */
export const fetchFromLoopback: Fetcher = (url, isAllowed, options) =>
  fetchWithinLimits(url, (each) => each.hostname === '127.0.0.1' && isAllowed(each), options);

/** The wait that a `Retry-After` header asks for, in milliseconds; 0 without one. */
export function retryAfterMs(header: string | null | undefined, now: number): number {
  const wait = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - now;
  return wait > 0 ? wait : 0;
}
