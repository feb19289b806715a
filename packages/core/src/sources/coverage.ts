import type { Category } from '../alerts/schema';
import { toMillis } from '../time';
import type { SourceStatus, UnreadNotice } from './schema';

/** A source's state by the given clock, so that a saved "ok" does not stay fresh for ever. */
export function sourceState(source: SourceStatus, now: number): SourceStatus['state'] {
  if (source.state === 'off') return 'off';
  return source.staleAt && now >= toMillis(source.staleAt) ? 'stale' : source.state;
}

/** How far the silence of some categories can be trusted. */
export interface Coverage {
  /** Every source was read lately and nothing is unread: only here may we say "No alerts". */
  watched: Category[];
  /** A source has not been read lately. */
  stale: Category[];
  /** The oldest last success among the stale sources. Null if one has never been read. */
  staleSince: string | null;
  /** No source is switched on. */
  unmonitored: Category[];
  /** Whatever the categories asked for: tsunami bulletins first, then the newest. */
  unread: UnreadNotice[];
}

export function coverage(
  sources: SourceStatus[],
  categories: readonly Category[],
  now: number,
): Coverage {
  const running = sources.filter((source) => source.state !== 'off');
  const isStale = (source: SourceStatus): boolean => sourceState(source, now) === 'stale';
  const feeding = (category: Category): SourceStatus[] =>
    running.filter((source) => source.categories.includes(category));

  const stale = categories.filter((category) => feeding(category).some(isStale));
  const [staleSince = null] = stale
    .flatMap((category) => feeding(category).filter(isStale))
    .map((source) => source.lastSuccessAt)
    .sort((a, b) => toMillis(a ?? 0) - toMillis(b ?? 0));

  return {
    watched: categories.filter((category) => {
      const own = feeding(category);
      return own.length > 0 && own.every((source) => !isStale(source) && !source.unread.length);
    }),
    stale,
    staleSince,
    unmonitored: categories.filter((category) => feeding(category).length === 0),
    unread: running
      .flatMap((source) => source.unread)
      .sort(
        (a, b) => Number(b.tsunami) - Number(a.tsunami) || toMillis(b.seenAt) - toMillis(a.seenAt),
      ),
  };
}
