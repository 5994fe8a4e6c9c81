import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '@/lib/createSerialQueue';
import {
  INITIAL_RECORDS,
  type RecordName,
  type Settings,
  type UserRecords,
} from '@/lib/records/types';
import type { KeyValueStorage } from '@/services/types';
import { readRecord, writeRecord } from '@/services/userRecordStorage';

const RECORD_NAMES = Object.keys(INITIAL_RECORDS) as RecordName[];

export type StorageFault = 'read' | 'write' | 'unreadable';

interface RecordState extends UserRecords {
  /** The last fault that is not yet resolved. */
  fault: StorageFault | null;
}

type RecordUpdater<Name extends RecordName> = (data: UserRecords[Name]) => UserRecords[Name];
type RecordsUpdater = (records: UserRecords) => UserRecords;

export interface RecordStore extends StoreApi<RecordState> {
  /** Reads the records that are not yet read and writes those that are not yet saved. Never rejects. */
  sync(): Promise<void>;
  /** Changes the record in memory at once and saves it in the background. `updater` must be pure. */
  update<Name extends RecordName>(name: Name, updater: RecordUpdater<Name>): void;
  updateSettings(changes: Partial<Settings>): void;
  /** Empties the records at once, and the whole storage after `pendingWork`. Rejects if that fails. */
  reset(pendingWork: Promise<unknown>): Promise<void>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  onFault: (fault: StorageFault) => void,
): RecordStore {
  const store = createStore<RecordState>(() => ({ ...INITIAL_RECORDS, fault: null }));
  // A record is written only after it has been read. Until then its updates are kept here, to be
  // applied to the stored value, so that a failed or slow read overwrites nothing.
  const unreadRecords = new Map<RecordName, RecordsUpdater[]>(
    RECORD_NAMES.map((name) => [name, []]),
  );
  const unsavedNames = new Set<RecordName>();
  const enqueue = createSerialQueue();

  async function loadRecord(name: RecordName): Promise<StorageFault | null> {
    const result = await readRecord(storage, name).catch(() => null);
    const pendingUpdaters = unreadRecords.get(name);
    if (!pendingUpdaters) return null;
    if (!result) return 'read';

    unreadRecords.delete(name);
    const storedRecords: UserRecords = { ...store.getState(), [name]: result.data };
    store.setState(pendingUpdaters.reduce((records, updater) => updater(records), storedRecords));
    return result.wasUnreadable ? 'unreadable' : null;
  }

  async function saveRecord(name: RecordName): Promise<StorageFault | null> {
    unsavedNames.delete(name);
    try {
      await writeRecord(storage, name, store.getState()[name]);
      return null;
    } catch {
      unsavedNames.add(name);
      return 'write';
    }
  }

  function sync(): Promise<void> {
    return enqueue(async () => {
      const readFaults = await Promise.all([...unreadRecords.keys()].map(loadRecord));
      const writableNames = [...unsavedNames].filter((name) => !unreadRecords.has(name));
      const writeFaults = await Promise.all(writableNames.map(saveRecord));
      const fault = [...writeFaults, ...readFaults].find(Boolean) ?? null;
      store.setState({ fault });
      if (fault) onFault(fault);
    });
  }

  function update<Name extends RecordName>(name: Name, updater: RecordUpdater<Name>): void {
    const updateRecords: RecordsUpdater = (records) => ({
      ...records,
      [name]: updater(records[name]),
    });
    store.setState(updateRecords);
    unreadRecords.get(name)?.push(updateRecords);
    unsavedNames.add(name);
    void sync();
  }

  function reset(pendingWork: Promise<unknown>): Promise<void> {
    unreadRecords.clear();
    unsavedNames.clear();
    store.setState({ ...INITIAL_RECORDS, fault: null });
    return enqueue(async () => {
      await pendingWork;
      await storage.removeAll();
      // A sync queued before the reset may have saved a later update, which is now removed too.
      RECORD_NAMES.filter((name) => store.getState()[name] !== INITIAL_RECORDS[name]).forEach(
        (name) => unsavedNames.add(name),
      );
    });
  }

  return {
    ...store,
    sync,
    update,
    updateSettings: (changes) => update('settings', (settings) => ({ ...settings, ...changes })),
    reset,
  };
}
