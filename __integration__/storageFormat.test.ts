import storedValues from './fixtures/storage-v1.json';
import { getControl, getRowTexts, getScreenText, openTab, phone, press, startApp } from './support';

// The fixture is what installed apps have stored. A new format gets a new fixture beside it.
beforeEach(async () => {
  for (const [key, value] of Object.entries(storedValues)) phone.storage.values.set(key, value);
  phone.device.languageCodes = ['sk'];
  await startApp();
});

describe('stored data of format version 1', () => {
  test('opens whole, with no value set aside or changed', () => {
    const userValues = [...phone.storage.values].filter(([key]) => key.startsWith('user/'));

    expect(Object.fromEntries(userValues)).toEqual(storedValues);
    expect(phone.system.announcements).toEqual([]);
  });

  test('has its vehicles', async () => {
    await openTab('Settings');
    await press('Vehicles');

    expect(getScreenText()).toContain('AB-123CD | Škoda Octavia · red | MÜ-AB 12 | Default');
  });

  test('has its requests', async () => {
    await press('Call for help', 'Request history');

    expect(getRowTexts()).toEqual([
      'SMS to +421 000 000 100 | 6 Jan 2027, 12:00 | D1 | to Trnava · about km 41.2 | 48.30213, 17.52867 · ±8 m | Cancelled | Breakdown · AB-123CD',
      'Call to 0800 100 007 | 5 Jan 2027, 12:00 | D1 | to Trenčín · Ovčiarsko tunnel | 49.21000, 18.66000 · ±12 m | Opened | Accident',
      'Call to 112 | 4 Jan 2027, 12:00 | No GPS position | Opened | Other',
    ]);
  });

  test.each([
    ['Cameras', 'Senec'],
    ['Rest areas', 'Beckov'],
    ['Tourism', 'Beckov Castle'],
  ])('has its favourite in %s', async (listName, itemName) => {
    await press(listName, 'Favourites');

    expect(getControl(itemName)).toBeOnTheScreen();
  });

  test('has its settings', async () => {
    await press('Charged sections');
    expect(getControl('Over 3.5 t')).toBeChecked();

    await press('Back');
    await openTab('Settings');
    expect(getScreenText()).toContain('Notifications | On | Language | English | Units | Miles');
    expect(phone.push.topics).toEqual(['traffic/D1', 'traffic/R1']);
  });
});
