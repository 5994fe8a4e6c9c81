import fc from 'fast-check';
import { buildMessageTopic, getRoadTopic, getTopics, parseMessageTopic } from './topics';

const feedText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: fc.constantFrom('/', '%', 'a'), minLength: 1 }),
);

it('lists the news topic and one topic for each chosen road', () => {
  expect(getTopics({ notifyNews: true, notifyRoads: ['D1', 'R1', 'D1'] })).toEqual([
    'news',
    'traffic/D1',
    'traffic/R1',
  ]);
});

it('lists no topic when nothing is chosen', () => {
  expect(getTopics({ notifyNews: false, notifyRoads: [] })).toEqual([]);
});

it('recovers any restriction id on any road', () => {
  fc.assert(
    fc.property(feedText, feedText, (road, itemId) => {
      const topic = buildMessageTopic(getRoadTopic(road), itemId);

      expect(parseMessageTopic(topic)).toEqual({ kind: 'traffic', itemId });
    }),
  );
});

it('recovers any news id', () => {
  fc.assert(
    fc.property(feedText, (itemId) => {
      expect(parseMessageTopic(buildMessageTopic('news', itemId))).toEqual({
        kind: 'news',
        itemId,
      });
    }),
  );
});

it.each([
  ['news', 'news'],
  ['traffic', 'traffic'],
  ['traffic/D1', 'traffic'],
])('finds no item in the summary topic %s', (topic, kind) => {
  expect(parseMessageTopic(topic)).toEqual({ kind, itemId: null });
});

it.each(['', 'weather/1', 'newsletter'])('returns null for the unknown topic "%s"', (topic) => {
  expect(parseMessageTopic(topic)).toBeNull();
});
