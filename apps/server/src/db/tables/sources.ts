import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';

export const sourceStates = pgTable('source_states', {
  id: text().primaryKey(),
  nextPollAt: instant().notNull(),
  /** The worker that is polling keeps pushing this on; if it dies, another takes over. */
  leasedUntil: instant(),
  lastSuccessAt: instant(),
  failures: integer().notNull().default(0),
  problem: text(),
  /** The `If-None-Match` and `If-Modified-Since` headers to send, by address. */
  conditions: jsonb().$type<Record<string, Record<string, string>>>().notNull().default({}),
  memo: jsonb(),
});

/** Notices as they were fetched, so that a fixed reader can read them again. */
export const documents = pgTable(
  'documents',
  {
    id: text().primaryKey(),
    source: text().notNull(),
    url: text().notNull(),
    digest: text().notNull(),
    /** Dropped after some weeks. The row stays, so that the address is not fetched again. */
    content: bytes(),
    postedAt: instant().notNull(),
    seenAt: instant().notNull(),
    kind: text().notNull(),
    problem: text(),
    tsunami: boolean().notNull().default(false),
    /** Shown to everyone as a notice that could not be read. */
    unread: boolean().notNull(),
  },
  (table) => [index().on(table.url), index().on(table.digest), index().on(table.unread)],
);
