import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

type Encoding = 'br' | 'gzip' | 'identity';

const ENCODERS: Record<Encoding, (plain: Buffer) => Buffer> = {
  br: (plain) => brotliCompressSync(plain, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: (plain) => gzipSync(plain),
  identity: (plain) => plain,
};

const choices = new LRUCache<string, Encoding>({
  max: 100,
  memoMethod: (header) => {
    const wanted = new Negotiator({ headers: { 'accept-encoding': header } }).encodings();
    return (['br', 'gzip'] as const).find((each) => wanted.includes(each)) ?? 'identity';
  },
});

/** A JSON reply that is serialised once, and compressed once for each encoding that is asked for. */
export class ReadyJson {
  readonly etag: string;
  private readonly bodies: Partial<Record<Encoding, Buffer>> & { identity: Buffer };

  /** @param sharedSeconds How long a CDN may reuse it. Phones always ask again, with the ETag. */
  constructor(
    value: unknown,
    private readonly sharedSeconds: number,
  ) {
    this.bodies = { identity: Buffer.from(JSON.stringify(value)) };
    this.etag = `W/"${createHash('sha1').update(this.bodies.identity).digest('base64url')}"`;
  }

  send(request: FastifyRequest, reply: FastifyReply): void {
    reply.headers({
      etag: this.etag,
      vary: 'Accept-Encoding',
      'cache-control': `public, max-age=0, s-maxage=${this.sharedSeconds}`,
    });
    if (request.headers['if-none-match']?.includes(this.etag.slice(2)))
      return void reply.code(304).send();

    const encoding = choices.memo(String(request.headers['accept-encoding'] ?? ''));
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    this.bodies[encoding] ??= ENCODERS[encoding](this.bodies.identity);
    reply.type('application/json; charset=utf-8').send(this.bodies[encoding]);
  }
}

export type ReadyReplies = (key: string, build: () => unknown) => ReadyJson;

/** Remembers the replies made from one state of the data. Make a new one when the data changes. */
export function readyReplies(sharedSeconds: number, most = 500): ReadyReplies {
  const replies = new LRUCache<string, ReadyJson>({ max: most });
  return (key, build) => {
    const ready = replies.get(key) ?? new ReadyJson(build(), sharedSeconds);
    replies.set(key, ready);
    return ready;
  };
}
