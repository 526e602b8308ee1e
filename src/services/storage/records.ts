import { z } from 'zod';

/** The subset of MMKV that the app uses. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
}

export type RecordKey = 'settings' | 'entitlement' | 'seriesJournal' | `series.${string}`;

/** A change to a stored shape needs a new version, and a tested migration in `readRecord`. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

/** Returns null when the record is absent or corrupt. Reading never modifies storage. */
export function readRecord<Data>(
  storage: KeyValueStorage,
  key: RecordKey,
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>,
): Data | null {
  const text = storage.getString(key);
  if (text === undefined) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

/** Throws when the storage rejects the write. */
export function writeRecord(storage: KeyValueStorage, key: RecordKey, data: unknown): void {
  storage.set(key, JSON.stringify({ version: STORAGE_VERSION, data }));
}

const MAX_DATE_TIME = 8.64e15;

/** Epoch milliseconds that a Date can represent. */
export const timestampSchema = z.number().min(0).max(MAX_DATE_TIME);
