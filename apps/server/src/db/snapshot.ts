import type { Context } from '../context';
import { describeError } from '../errors';

/** Catches what only the clock changes, and a message lost with a connection. */
const RELOAD_MS = 30_000;

/** A value kept in memory, so that reads do no database work and outlive a database failure. */
export interface Snapshot<T> {
  readonly value: T;
  /** Resolves once the value reflects everything committed before the call. Never rejects. */
  refresh(): Promise<void>;
}

/** Loads a value now, and again whenever any process announces the topic. */
export async function keepSnapshot<T>(
  context: Context,
  topic: string,
  load: (previous: T | undefined) => Promise<T>,
  onLoaded?: (value: T, previous: T) => void,
): Promise<Snapshot<T>> {
  let value: T;
  let waiting: Promise<void> | undefined;
  let closed = false;
  const first = load(undefined).then((loaded) => void (value = loaded));
  let latest: Promise<void> = first.catch(() => {});

  async function reload(): Promise<void> {
    waiting = undefined;
    if (closed) return;
    try {
      const previous = value;
      value = await load(previous);
      onLoaded?.(value, previous);
    } catch (error) {
      context.log.warn(`Serving the last known ${topic}: ${describeError(error)}`);
    }
  }

  // A burst of changes costs the load under way and one more.
  const refresh = (): Promise<void> => (waiting ??= latest = latest.then(reload));

  context.changes.on(topic, refresh);
  const timer = setInterval(refresh, RELOAD_MS);
  context.onClose(() => {
    closed = true;
    clearInterval(timer);
    return latest;
  });
  await first;

  return {
    get value() {
      return value;
    },
    refresh,
  };
}
