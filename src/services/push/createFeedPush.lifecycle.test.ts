import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNewsItem, createRestriction } from '../../../test-support/announcedItems';
import { createFeedPushHarness, type FeedPushHarness } from '../../../test-support/feedPushHarness';

const RESTRICTIONS = [createRestriction('r-1')];

let harness: FeedPushHarness;

beforeEach(() => {
  harness = createFeedPushHarness();
});

describe('register', () => {
  it('does not wait for the feed', async () => {
    harness.fetchBody.mockReturnValue(new Promise(() => {}));

    await harness.push.register(['news']);

    expect(harness.taskScheduler.register).toHaveBeenCalledTimes(1);
  });

  it('rejects and stores nothing when the system refuses the task', async () => {
    harness.taskScheduler.register.mockRejectedValue(new Error('Restricted'));

    await expect(harness.push.register(['news'])).rejects.toThrow('Restricted');

    expect(harness.storage.values.size).toBe(0);
  });

  it('rejects and removes the task when the topics cannot be stored', async () => {
    harness.storage.faults.write = true;

    await expect(harness.push.register(['news'])).rejects.toThrow('write failure');

    expect(harness.taskScheduler.unregister).toHaveBeenCalledTimes(1);
  });

  it('sends no topic to the feed', async () => {
    await harness.optIn(['traffic/D1', 'traffic/R1']);

    expect(harness.fetchBody.mock.calls).toEqual([['restrictions']]);
  });
});

describe('unregister', () => {
  it('removes the task and the stored state', async () => {
    await harness.optIn(['news']);

    await harness.push.unregister();

    expect(harness.taskScheduler.unregister).toHaveBeenCalledTimes(1);
    expect(harness.storage.values.size).toBe(0);
  });

  it('lets no pending request write or announce afterwards', async () => {
    await harness.optIn(['traffic/D1']);
    let resolveRequest: (body: unknown) => void = () => {};
    harness.fetchBody.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    const pendingCheck = harness.checkFeed();

    await harness.push.unregister();
    resolveRequest(RESTRICTIONS);
    await pendingCheck;

    expect(harness.storage.values.size).toBe(0);
    expect(harness.shownMessages).toEqual([]);
  });

  it('lets no running comparison write afterwards', async () => {
    await harness.optIn(['traffic/D1']);
    harness.bodies.restrictions = RESTRICTIONS;
    await harness.feedClient.fetchBody('restrictions');

    await harness.push.unregister();
    await flushPromises();

    expect(harness.storage.values.size).toBe(0);
  });

  it('wins over a registration that is still pending', async () => {
    harness.taskScheduler.register.mockReturnValue(flushPromises());

    await Promise.all([harness.optIn(['news']), harness.push.unregister()]);

    expect(harness.storage.values.size).toBe(0);
  });
});

describe('delivery', () => {
  beforeEach(() => harness.optIn(['traffic/D1']));

  it('goes to the listener only, while there is one', async () => {
    const listener = jest.fn();
    harness.push.onMessage(listener);

    await harness.syncEndpoint('restrictions', RESTRICTIONS);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(harness.shownMessages).toEqual([]);
  });

  it('goes to the display after the listener is removed', async () => {
    harness.push.onMessage(jest.fn())();

    await harness.syncEndpoint('restrictions', RESTRICTIONS);

    expect(harness.shownMessages).toHaveLength(1);
  });

  it('continues after a listener throws', async () => {
    const listener = jest.fn();
    harness.push.onMessage(() => {
      throw new Error('Display failed');
    });
    harness.push.onMessage(listener);

    await harness.syncEndpoint('restrictions', RESTRICTIONS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a headless check', () => {
  it('shows the messages before it resolves', async () => {
    await harness.optIn(['traffic/D1']);
    const headlessHarness = createFeedPushHarness(harness.storage);
    headlessHarness.bodies.restrictions = RESTRICTIONS;

    await headlessHarness.checkFeed();

    expect(headlessHarness.getShownTopics()).toEqual(['traffic/D1/r-1']);
  });

  it('announces the news before it rejects for the restrictions', async () => {
    await harness.optIn(['traffic/D1', 'news']);
    harness.bodies.restrictions = undefined;
    harness.bodies.news = [createNewsItem('n-1')];

    await expect(harness.checkFeed()).rejects.toThrow('/restrictions');

    expect(harness.getShownTopics()).toEqual(['news/n-1']);
  });

  it('makes no request without a topic', async () => {
    await harness.checkFeed();

    expect(harness.fetchBody).not.toHaveBeenCalled();
  });
});

describe('the wrapped feed client', () => {
  beforeEach(() => harness.optIn(['news']));

  it('resolves without waiting for the check', async () => {
    jest.spyOn(harness.storage, 'getItem').mockReturnValue(new Promise(() => {}));

    expect(await harness.feedClient.fetchBody('news')).toBe(harness.bodies.news);
  });

  it('resolves when the check fails', async () => {
    harness.storage.faults.read = true;

    expect(await harness.feedClient.fetchBody('news')).toBe(harness.bodies.news);
  });

  it('rejects when the request fails', async () => {
    await expect(harness.feedClient.fetchBody('cameras')).rejects.toThrow('network error');
  });

  it('passes the abort signal on', async () => {
    const { signal } = new AbortController();

    await harness.feedClient.fetchBody('news', signal);

    expect(harness.fetchBody).toHaveBeenLastCalledWith('news', signal);
  });
});
