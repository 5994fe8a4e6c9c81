import { joinParts, truncateText } from '@/lib/format/text';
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
/** In UTF-16 code units. */
const MAX_TEXT_LENGTH = 240;

function limitText(text: string): string {
  return text.length <= MAX_TEXT_LENGTH ? text : `${truncateText(text, MAX_TEXT_LENGTH - 1)}…`;
}

export function buildRestrictionMessages(
  restrictions: Restriction[],
  t: Translator,
  now: number,
): PushMessage[] {
  if (restrictions.length > MAX_SINGLE_MESSAGE_COUNT) {
    const roads = [...new Set(restrictions.map(({ road }) => road))].sort();
    const title = t('notifications.trafficSummary', { count: restrictions.length });
    return [{ topic: TRAFFIC_TOPIC, title, body: roads.join(', ') }];
  }
  return restrictions.map(({ id, road, type, description, startsAt }) => ({
    topic: buildMessageTopic(getRoadTopic(road), id),
    title: joinParts([
      t('notifications.restrictionTitle', { type: t(`restrictionType.${type}`), road }),
      Date.parse(startsAt) > now && t('traffic.planned'),
    ]),
    body: limitText(description),
  }));
}

export function buildNewsMessages(news: NewsItem[], t: Translator): PushMessage[] {
  if (news.length > MAX_SINGLE_MESSAGE_COUNT) {
    const title = t('notifications.newsSummary', { count: news.length });
    const body = limitText(news.map((item) => item.title).join('\n'));
    return [{ topic: NEWS_TOPIC, title, body }];
  }
  return news.map(({ id, title, body }) => ({
    topic: buildMessageTopic(NEWS_TOPIC, id),
    title: limitText(title),
    body: limitText(body),
  }));
}
