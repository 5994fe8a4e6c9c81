import fc from 'fast-check';
import { serializeRecord } from '@/lib/records/storageFormat';
import { INITIAL_RECORDS, type Favourite } from '@/lib/records/types';
import type { KeyValueStorage } from '@/services/types';
import { readRecord } from '@/services/userRecordStorage';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createRecordStore, type RecordStore } from './recordStore';

function createFavourite(id: string): Favourite {
  return { id, targetType: 'site', targetId: id, createdAt: '2025-05-01T12:00:00.000Z' };
}

function addFavourite(store: RecordStore, id: string): void {
  store.update('favourites', (favourites) => [...favourites, createFavourite(id)]);
}

function getIds(favourites: Favourite[]): string[] {
  return favourites.map(({ id }) => id);
}

async function readStoredIds(storage: KeyValueStorage): Promise<string[]> {
  return getIds((await readRecord(storage, 'favourites')).data);
}

function createHarness(storedText = serializeRecord([createFavourite('stored')])) {
  const storage = createFakeStorage({ 'user/favourites': storedText });
  const onFault = jest.fn();
  return { storage, onFault, store: createRecordStore(storage, onFault) };
}

it('loads the stored records', async () => {
  const { store } = createHarness();

  await store.sync();

  expect(getIds(store.getState().favourites)).toEqual(['stored']);
});

it('shows an update before the storage has answered', () => {
  const { store } = createHarness();

  addFavourite(store, 'new');

  expect(getIds(store.getState().favourites)).toEqual(['new']);
});

it('applies an update made before the read to the stored value', async () => {
  const { store, storage } = createHarness();

  addFavourite(store, 'new');
  await store.sync();

  expect(await readStoredIds(storage)).toEqual(['stored', 'new']);
});

it('keeps the other settings when one changes', async () => {
  const { store } = createHarness();

  store.updateSettings({ units: 'imperial' });
  await store.sync();

  expect(store.getState().settings).toEqual({ ...INITIAL_RECORDS.settings, units: 'imperial' });
});

describe.each(['read', 'write'] as const)('when a %s fails', (fault) => {
  async function updateDuringFault() {
    const harness = createHarness();
    harness.storage.faults[fault] = true;
    addFavourite(harness.store, 'new');
    await harness.store.sync();
    harness.storage.faults[fault] = false;
    return harness;
  }

  it('reports the fault', async () => {
    const { store, onFault } = await updateDuringFault();

    expect(onFault).toHaveBeenCalledWith(fault);
    expect(store.getState().fault).toBe(fault);
  });

  it('keeps both the stored value and the update', async () => {
    const { store, storage } = await updateDuringFault();

    expect(await readStoredIds(storage)).toEqual(['stored']);
    expect(getIds(store.getState().favourites)).toContain('new');
  });

  it('saves the update on the next sync', async () => {
    const { store, storage } = await updateDuringFault();

    await store.sync();

    expect(await readStoredIds(storage)).toEqual(['stored', 'new']);
    expect(store.getState().fault).toBeNull();
  });
});

describe('with a corrupt value', () => {
  it('reports it', async () => {
    const { store, onFault } = createHarness('{corrupt');

    await store.sync();

    expect(onFault.mock.calls).toEqual([['unreadable']]);
  });

  it('saves new data and keeps the corrupt text', async () => {
    const { store, storage } = createHarness('{corrupt');

    addFavourite(store, 'new');
    await store.sync();

    expect(await readStoredIds(storage)).toEqual(['new']);
    expect([...storage.values.values()]).toContain('{corrupt');
  });
});

describe('reset', () => {
  it('empties the records at once', async () => {
    const { store } = createHarness();
    await store.sync();

    void store.reset(Promise.resolve());

    expect(store.getState()).toEqual({ ...INITIAL_RECORDS, fault: null });
  });

  it('removes what pendingWork writes', async () => {
    const { store, storage } = createHarness();
    const pendingWork = new Promise((resolve) => setTimeout(resolve)).then(() =>
      storage.setItem('cache', '[]'),
    );

    await store.reset(pendingWork);

    expect(storage.values.size).toBe(0);
  });

  it('keeps an update that follows it while an earlier sync is queued', async () => {
    const { store, storage } = createHarness();

    addFavourite(store, 'before');
    void store.reset(Promise.resolve());
    addFavourite(store, 'after');
    await store.sync();

    expect(await readStoredIds(storage)).toEqual(['after']);
  });

  it('rejects when the storage cannot be emptied', async () => {
    const storage = { ...createFakeStorage(), removeAll: () => Promise.reject(new Error('I/O')) };

    await expect(createRecordStore(storage, jest.fn()).reset(Promise.resolve())).rejects.toThrow(
      'I/O',
    );
  });
});

it('stores exactly the updates since the last reset, under any faults and delays', async () => {
  const actionArbitrary = fc.constantFrom(
    'add',
    'add',
    'reset',
    'read',
    'write',
    'answer',
    'answer',
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
      fc.scheduler(),
      async (actions, scheduler) => {
        const { storage } = createHarness();
        const delay = () => scheduler.schedule(Promise.resolve());
        const slowStorage: KeyValueStorage = {
          ...storage,
          getItem: (key) => delay().then(() => storage.getItem(key)),
          setItem: (key, value) => delay().then(() => storage.setItem(key, value)),
          removeAll: () => delay().then(() => storage.removeAll()),
        };
        const store = createRecordStore(slowStorage, jest.fn());
        let expectedIds = ['stored'];

        for (const [index, action] of actions.entries()) {
          if (action === 'add') {
            addFavourite(store, String(index));
            expectedIds.push(String(index));
          } else if (action === 'reset') {
            void store.reset(Promise.resolve());
            expectedIds = [];
          } else if (action === 'answer') {
            await scheduler.waitNext(Math.min(scheduler.count(), 4));
          } else {
            storage.faults[action] = !storage.faults[action];
          }
        }
        Object.assign(storage.faults, { read: false, write: false });
        await scheduler.waitFor(store.sync());

        expect(getIds(store.getState().favourites)).toEqual(expectedIds);
        expect(await readStoredIds(storage)).toEqual(expectedIds);
      },
    ),
  );
});
