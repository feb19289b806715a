import { jsonb, pgTable, serial, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Every change asked of the desk, written before it is carried out. */
export const deskActions = pgTable('desk_actions', {
  id: serial().primaryKey(),
  at: instant().notNull(),
  path: text().notNull(),
  body: jsonb(),
});
