import { getTranslator } from '@/i18n';
import { createNewsItem, createRestriction } from '../../../test-support/announcedItems';
import { buildNewsMessages, buildRestrictionMessages } from './buildMessages';

const t = getTranslator('en');
const NOW = Date.parse('2025-05-01T09:00:00Z');

it('names the type and road of a restriction, and carries its id', () => {
  expect(buildRestrictionMessages([createRestriction('r-1')], t, NOW)).toEqual([
    {
      topic: 'traffic/D1/r-1',
      title: expect.stringMatching(/Accident.*D1|D1.*Accident/),
      body: 'Left lane closed',
    },
  ]);
});

it('marks a restriction that has not started as planned', () => {
  const restriction = createRestriction('r-1', { startsAt: '2025-05-08T08:00:00.000Z' });

  expect(buildRestrictionMessages([restriction], t, NOW)[0]?.title).toBe('D1: Accident · Planned');
});

it('uses the feed text of a news item, and carries its id', () => {
  expect(buildNewsMessages([createNewsItem('n-1')], t)).toEqual([
    { topic: 'news/n-1', title: 'Title n-1', body: 'Body n-1' },
  ]);
});

it('builds one message each for three restrictions', () => {
  const restrictions = ['1', '2', '3'].map((id) => createRestriction(id));

  expect(buildRestrictionMessages(restrictions, t, NOW)).toHaveLength(3);
});

it('summarises four restrictions by their roads', () => {
  const restrictions = ['R1', 'D1', 'D2', 'D1'].map((road, index) =>
    createRestriction(`r-${index}`, { road }),
  );

  expect(buildRestrictionMessages(restrictions, t, NOW)).toEqual([
    { topic: 'traffic', title: expect.stringContaining('4'), body: 'D1, D2, R1' },
  ]);
});

it('summarises four news items by their titles', () => {
  const news = ['a', 'b', 'c', 'd'].map((id) => createNewsItem(id));

  expect(buildNewsMessages(news, t)).toEqual([
    {
      topic: 'news',
      title: expect.stringContaining('4'),
      body: 'Title a\nTitle b\nTitle c\nTitle d',
    },
  ]);
});

it('truncates a long body between characters', () => {
  const [message] = buildNewsMessages([createNewsItem('n-1', { body: '🚧'.repeat(300) })], t);

  expect(message?.body).toBe(`${'🚧'.repeat(119)}…`);
});
