import { z } from 'zod';

import type { KeyValueStorage } from '../../services';
import type { Receipt } from '../../services/billing';

const KEY_PREFIX = 'unsentReceipt:';
const entrySchema = z.object({
  userId: z.string(),
  transactionId: z.string(),
  payload: z.string(),
});

/** A purchase that the server has not answered yet, with the account that made it. */
export type UnsentReceipt = z.infer<typeof entrySchema>;

export function saveUnsentReceipt(
  storage: KeyValueStorage,
  userId: string,
  { transactionId, payload }: Receipt,
): Promise<void> {
  const entry: UnsentReceipt = { userId, transactionId, payload };
  return storage.setItem(KEY_PREFIX + transactionId, JSON.stringify(entry));
}

export function removeUnsentReceipt(
  storage: KeyValueStorage,
  transactionId: string,
): Promise<void> {
  return storage.removeItem(KEY_PREFIX + transactionId);
}

function parseEntry(stored: string | null): UnsentReceipt[] {
  try {
    return [entrySchema.parse(JSON.parse(stored ?? ''))];
  } catch {
    // The store still has the purchase, and a restore returns it.
    return [];
  }
}

/** Returns the entries of every account on this device. */
export async function listUnsentReceipts(storage: KeyValueStorage): Promise<UnsentReceipt[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.flatMap(parseEntry);
}
