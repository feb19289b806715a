import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// Android refuses a row over 2 MB and a store over 6 MB. A Sinhala or Tamil letter takes 3 bytes.
const ROW_LETTERS = 600_000;
const TOTAL_LETTERS = 1_500_000;
const MAX_ROWS = 60;

const PREFIX = 'reply:';
const INDEX = 'replies';

const savedSchema = z.object({ at: z.number(), reply: z.unknown() });
export type SavedReply = z.infer<typeof savedSchema>;

/** The last rows in it are the first to be dropped. */
const indexSchema = z.array(z.object({ row: z.string(), size: z.number(), vital: z.boolean() }));

async function readRow<T>(row: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(row)) ?? ''));
  } catch {
    return null;
  }
}

async function writeRow(row: string, text: string, vital: boolean): Promise<void> {
  const older = ((await readRow(INDEX, indexSchema)) ?? []).filter((each) => each.row !== row);
  const index = [{ row, size: text.length, vital }, ...older].sort(
    (a, b) => Number(b.vital) - Number(a.vital),
  );
  let total = 0;
  const kept = index.filter(({ size }, at) => (total += size) <= TOTAL_LETTERS && at < MAX_ROWS);

  for (const dropped of index.slice(kept.length)) await AsyncStorage.removeItem(dropped.row);
  await AsyncStorage.setItem(INDEX, JSON.stringify(kept));
  await AsyncStorage.setItem(row, text);
}

let writing: Promise<void> = Promise.resolve();

/** Writes take turns because they share the index. A full disk costs only the offline copy. */
function inTurn(write: () => Promise<void>): Promise<void> {
  writing = writing.then(write).catch(() => {});
  return writing;
}

export function loadReply(name: string): Promise<SavedReply | null> {
  return readRow(PREFIX + name, savedSchema);
}

/** Saves one query's reply in its own row, and drops the rows that were refreshed longest ago. */
export async function saveReply(name: string, saved: SavedReply, vital = false): Promise<void> {
  const text = JSON.stringify(saved);
  if (text.length <= ROW_LETTERS) await inTurn(() => writeRow(PREFIX + name, text, vital));
}

export function forgetReplies(): Promise<void> {
  return inTurn(async () => {
    const rows = (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(PREFIX));
    await AsyncStorage.multiRemove([INDEX, ...rows]);
  });
}
