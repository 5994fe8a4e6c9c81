import type { KeyValueStorage } from '@/services/types';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While a flag is set, the matching calls reject. */
  faults: { read: boolean; write: boolean };
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  const faults = { read: false, write: false };
  return {
    values,
    faults,
    async getItem(key) {
      if (faults.read) throw new Error(`Simulated read failure for key "${key}"`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (faults.write) throw new Error(`Simulated write failure for key "${key}"`);
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeAll() {
      values.clear();
    },
  };
}
