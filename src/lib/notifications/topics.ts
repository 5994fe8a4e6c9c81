export const NEWS_TOPIC = 'news';
/** The topic of a traffic summary, which can span several roads. */
export const TRAFFIC_TOPIC = 'traffic';

interface TopicChoice {
  notifyNews: boolean;
  notifyRoads: string[];
}

export interface MessageTarget {
  kind: 'traffic' | 'news';
  /** Null for a summary, which opens the list. */
  itemId: string | null;
}

/** Escapes `/` in `road` (as in I/18), so that the road is always one segment. */
export function getRoadTopic(road: string): string {
  return `${TRAFFIC_TOPIC}/${road.replaceAll('/', '%2F')}`;
}

/** Returns the topics to subscribe to, such as `news` and `traffic/D1`. */
export function getTopics({ notifyNews, notifyRoads }: TopicChoice): string[] {
  const roadTopics = [...new Set(notifyRoads)].map(getRoadTopic);
  return notifyNews ? [NEWS_TOPIC, ...roadTopics] : roadTopics;
}

/** Returns the topic of a message about one item, such as `traffic/D1/r-1042`. */
export function buildMessageTopic(topic: string, itemId: string): string {
  return `${topic}/${itemId}`;
}

/** Everything after the subscription topic is the item id, which may itself contain `/`. */
export function parseMessageTopic(topic: string): MessageTarget | null {
  const [kind, ...segments] = topic.split('/');
  if (kind !== NEWS_TOPIC && kind !== TRAFFIC_TOPIC) return null;
  const idSegments = kind === TRAFFIC_TOPIC ? segments.slice(1) : segments;
  return { kind, itemId: idSegments.join('/') || null };
}
