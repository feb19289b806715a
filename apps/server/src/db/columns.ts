import { customType } from 'drizzle-orm/pg-core';

/** A time, held in code as milliseconds since the epoch. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (millis) => new Date(millis).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
