import { INITIAL_RECORDS } from '@/lib/records/types';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createVehicle } from '../../test-support/helpReports';
import { readRecord, readStoredSettings, writeRecord } from './userRecordStorage';

it('reads the initial value when nothing is stored', async () => {
  expect(await readRecord(createFakeStorage(), 'settings')).toEqual({
    data: INITIAL_RECORDS.settings,
    wasUnreadable: false,
  });
});

it('reads back what it wrote', async () => {
  const storage = createFakeStorage();
  await writeRecord(storage, 'vehicles', [createVehicle()]);

  expect((await readRecord(storage, 'vehicles')).data).toEqual([createVehicle()]);
});

it('writes a format version', async () => {
  const storage = createFakeStorage();

  await writeRecord(storage, 'vehicles', []);

  expect(storage.values.get('user/vehicles')).toBe('{"version":1,"data":[]}');
});

it.each([
  ['empty text', ''],
  ['truncated JSON', '{"version":1,"data":[{"id"'],
  ['null', 'null'],
  ['no version', '[]'],
  ['a newer version', '{"version":2,"data":[]}'],
  ['an invalid row', '{"version":1,"data":[{"id":1}]}'],
])('moves a value with %s to a backup key', async (_, text) => {
  const storage = createFakeStorage({ 'user/vehicles': text });

  const result = await readRecord(storage, 'vehicles');

  expect(result).toEqual({ data: [], wasUnreadable: true });
  expect([...storage.values]).toEqual([
    [expect.stringContaining('user/vehicles/unreadable'), text],
  ]);
});

it('leaves an unreadable value in place when its backup cannot be written', async () => {
  const storage = createFakeStorage({ 'user/vehicles': '{' });
  storage.faults.write = true;

  await expect(readRecord(storage, 'vehicles')).rejects.toThrow('write failure');

  expect(storage.values.get('user/vehicles')).toBe('{');
});

describe('readStoredSettings', () => {
  it('reads the stored settings', async () => {
    const storage = createFakeStorage();
    await writeRecord(storage, 'settings', { ...INITIAL_RECORDS.settings, language: 'sk' });

    expect((await readStoredSettings(storage)).language).toBe('sk');
  });

  it('gives the initial settings when the read fails', async () => {
    const storage = createFakeStorage();
    storage.faults.read = true;

    expect(await readStoredSettings(storage)).toEqual(INITIAL_RECORDS.settings);
  });

  it('does not move an unreadable value', async () => {
    const storage = createFakeStorage({ 'user/settings': '{' });

    await readStoredSettings(storage);

    expect([...storage.values]).toEqual([['user/settings', '{']]);
  });
});
