import { parseRecord, serializeRecord } from '@/lib/records/storageFormat';
import {
  INITIAL_RECORDS,
  type RecordName,
  type Settings,
  type UserRecords,
} from '@/lib/records/types';
import type { KeyValueStorage } from './types';

function getRecordKey(name: RecordName): string {
  return `user/${name}`;
}

/**
 * Reads one record, or its initial value if none is stored. An unreadable value is first moved to a
 * backup key. Rejects when the storage fails; the stored value must not be overwritten then.
 */
export async function readRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<{ data: UserRecords[Name]; wasUnreadable: boolean }> {
  const key = getRecordKey(name);
  const text = await storage.getItem(key);
  if (text === null) return { data: INITIAL_RECORDS[name], wasUnreadable: false };

  const data = parseRecord(name, text);
  if (data !== null) return { data, wasUnreadable: false };

  await storage.setItem(`${key}/unreadable/${Date.now()}`, text);
  await storage.removeItem(key);
  return { data: INITIAL_RECORDS[name], wasUnreadable: true };
}

export function writeRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
  data: UserRecords[Name],
): Promise<void> {
  return storage.setItem(getRecordKey(name), serializeRecord(data));
}

/** A read without side effects, for code that runs while the app is closed. Never rejects. */
export async function readStoredSettings(storage: KeyValueStorage): Promise<Settings> {
  const text = await storage.getItem(getRecordKey('settings')).catch(() => null);
  return (text === null ? null : parseRecord('settings', text)) ?? INITIAL_RECORDS.settings;
}
