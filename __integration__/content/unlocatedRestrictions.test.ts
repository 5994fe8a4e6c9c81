import { screen } from '@testing-library/react-native';
import { createRestriction } from '../../test-support/announcedItems';
import { arriveAt, getScreenText, launchApp, openTab, phone } from '../support';

const UNLOCATED = createRestriction('r-1', { road: 'R2', lat: null, lon: null });
const ON_OTHER_ROAD = createRestriction('r-2');

async function launchOnR2(restrictions: unknown[]): Promise<void> {
  phone.feed.bodies.restrictions = restrictions;
  await launchApp();
  await arriveAt({ sectionId: 'R2-4', km: 8 });
}

test('Home says "None ahead" when every restriction is elsewhere', async () => {
  await launchOnR2([ON_OTHER_ROAD]);

  expect(getScreenText()).toContain('None ahead');
});

test.each([
  ['one on this road has no location', [UNLOCATED]],
  ['a row was rejected', [ON_OTHER_ROAD, { id: 'invalid' }]],
])('Home does not say "None ahead" when %s', async (_, restrictions) => {
  await launchOnR2(restrictions);

  expect(getScreenText()).toContain('1 active restriction');
  expect(getScreenText()).not.toContain('None ahead');
});

test('Road ahead says that a restriction on this road has no location', async () => {
  await launchOnR2([UNLOCATED]);

  await openTab('Ahead');

  expect(screen.getByText(/^Some restrictions on this road/)).toBeOnTheScreen();
});
