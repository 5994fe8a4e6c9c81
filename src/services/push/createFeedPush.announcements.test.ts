import { getTranslator } from '@/i18n';
import { INITIAL_RECORDS } from '@/lib/records/types';
import { createNewsItem, createRestriction } from '../../../test-support/announcedItems';
import { createFeedPushHarness, type FeedPushHarness } from '../../../test-support/feedPushHarness';
import { writeRecord } from '../userRecordStorage';

const OLD_RESTRICTION = createRestriction('old');
const NEW_RESTRICTION = createRestriction('new');

let harness: FeedPushHarness;

beforeEach(() => {
  harness = createFeedPushHarness();
});

describe('opting in', () => {
  it('announces only what appears afterwards', async () => {
    harness.bodies.restrictions = [OLD_RESTRICTION];
    harness.bodies.news = [createNewsItem('old')];
    await harness.optIn(['traffic/D1', 'news']);

    await harness.syncEndpoint('restrictions', [OLD_RESTRICTION, NEW_RESTRICTION]);
    await harness.syncEndpoint('news', [createNewsItem('old'), createNewsItem('new')]);

    expect(harness.getShownTopics()).toEqual(['traffic/D1/new', 'news/new']);
  });

  it.each([
    ['is unreachable', undefined],
    ['is a captive portal', '<html></html>'],
  ])('takes the next valid response as the baseline when the feed %s', async (_state, body) => {
    harness.bodies.restrictions = body;
    await harness.optIn(['traffic/D1']);

    await harness.syncEndpoint('restrictions', [OLD_RESTRICTION]);
    await harness.syncEndpoint('restrictions', [OLD_RESTRICTION, NEW_RESTRICTION]);

    expect(harness.getShownTopics()).toEqual(['traffic/D1/new']);
  });

  it('announces nothing that existed on a road added while offline', async () => {
    await harness.optIn(['traffic/D1']);
    harness.bodies.restrictions = undefined;
    await harness.push.setTopics(['traffic/D1', 'traffic/R1']);

    await harness.syncEndpoint('restrictions', [
      createRestriction('old', { road: 'R1' }),
      NEW_RESTRICTION,
    ]);

    expect(harness.getShownTopics()).toEqual(['traffic/D1/new']);
  });

  it('announces nothing before it', async () => {
    await harness.syncEndpoint('restrictions', []);
    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);

    expect(harness.shownMessages).toEqual([]);
  });
});

describe('with D1 chosen', () => {
  beforeEach(() => harness.optIn(['traffic/D1']));

  it('ignores other roads and the news', async () => {
    await harness.syncEndpoint('restrictions', [createRestriction('r-1', { road: 'R1' })]);
    await harness.syncEndpoint('news', []);
    await harness.syncEndpoint('news', [createNewsItem('n-1')]);

    expect(harness.shownMessages).toEqual([]);
  });

  it('ignores a restriction that has ended', async () => {
    await harness.syncEndpoint('restrictions', [createRestriction('r-1', { status: 'ended' })]);

    expect(harness.shownMessages).toEqual([]);
  });

  it('announces once a restriction that drops out of a response and returns', async () => {
    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);
    await harness.syncEndpoint('restrictions', []);
    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);

    expect(harness.shownMessages).toHaveLength(1);
  });

  it('announces once when checks overlap', async () => {
    await Promise.all([
      harness.syncEndpoint('restrictions', [NEW_RESTRICTION]),
      harness.checkFeed(),
      harness.checkFeed(),
    ]);

    expect(harness.shownMessages).toHaveLength(1);
  });

  it('announces after a restart only what appeared in between', async () => {
    await harness.syncEndpoint('restrictions', [OLD_RESTRICTION]);
    const restartedHarness = createFeedPushHarness(harness.storage);
    await restartedHarness.push.setTopics(['traffic/D1']);

    await restartedHarness.syncEndpoint('restrictions', [OLD_RESTRICTION, NEW_RESTRICTION]);

    expect(restartedHarness.getShownTopics()).toEqual(['traffic/D1/new']);
  });

  it.each(['read', 'write'] as const)('announces once across a failed %s', async (fault) => {
    harness.storage.faults[fault] = true;
    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);
    harness.storage.faults[fault] = false;

    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);

    expect(harness.shownMessages).toHaveLength(1);
  });

  it('turns a burst into one summary', async () => {
    const burst = ['1', '2', '3', '4'].map((id) => createRestriction(id));

    await harness.syncEndpoint('restrictions', burst);

    expect(harness.getShownTopics()).toEqual(['traffic']);
  });

  it('writes the title in the chosen language', async () => {
    await writeRecord(harness.storage, 'settings', { ...INITIAL_RECORDS.settings, language: 'sk' });

    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);

    expect(harness.shownMessages[0]?.title).toContain(
      getTranslator('sk')('restrictionType.accident'),
    );
  });

  it('stops announcing a road that is removed', async () => {
    await harness.push.setTopics(['news']);

    await harness.syncEndpoint('restrictions', [NEW_RESTRICTION]);

    expect(harness.shownMessages).toEqual([]);
  });
});
