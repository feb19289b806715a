import type { preHandlerHookHandler } from 'fastify';
import { storable } from '../db/text';
import { Refusal } from '../errors';

function holdsUnstorable(value: unknown): boolean {
  const pending = [value];
  for (const part of pending) {
    if (typeof part === 'string' && storable(part) !== part) return true;
    if (typeof part === 'object' && part !== null) {
      for (const entry of Object.entries(part)) pending.push(...entry);
    }
  }
  return false;
}

/** Refuses, for every route, the characters that would otherwise fail inside the database. */
export const refuseUnstorableText: preHandlerHookHandler = (request, _reply, done) => {
  const mayHold = request.body !== undefined || request.url.includes('%');
  const holds = mayHold && holdsUnstorable([request.body, request.params, request.query]);
  done(
    holds ? new Refusal(400, 'bad_text', 'The text holds a NUL or a broken character') : undefined,
  );
};
