import type { NewsItem, Restriction } from '@/lib/feed/types';
import {
  buildMessageTopic,
  getRoadTopic,
  NEWS_TOPIC,
  TRAFFIC_TOPIC,
} from '@/lib/notifications/topics';
import type { Translator } from '../storedTranslator';
import type { PushMessage } from '../types';

/** More new items than this in one check become one summary. */
const MAX_SINGLE_MESSAGE_COUNT = 3;
const MAX_TEXT_LENGTH = 240;

/** Counts code points, so that no surrogate pair is split. */
function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

export function buildRestrictionMessages(
  restrictions: Restriction[],
  t: Translator,
): PushMessage[] {
  if (restrictions.length > MAX_SINGLE_MESSAGE_COUNT) {
    const roads = [...new Set(restrictions.map(({ road }) => road))].sort();
    const title = t('notifications.trafficSummary', { count: restrictions.length });
    return [{ topic: TRAFFIC_TOPIC, title, body: roads.join(', ') }];
  }
  return restrictions.map(({ id, road, type, description }) => ({
    topic: buildMessageTopic(getRoadTopic(road), id),
    title: t('notifications.restrictionTitle', { type: t(`restrictionType.${type}`), road }),
    body: truncateText(description),
  }));
}

export function buildNewsMessages(news: NewsItem[], t: Translator): PushMessage[] {
  if (news.length > MAX_SINGLE_MESSAGE_COUNT) {
    const title = t('notifications.newsSummary', { count: news.length });
    const body = truncateText(news.map((item) => item.title).join('\n'));
    return [{ topic: NEWS_TOPIC, title, body }];
  }
  return news.map(({ id, title, body }) => ({
    topic: buildMessageTopic(NEWS_TOPIC, id),
    title: truncateText(title),
    body: truncateText(body),
  }));
}
