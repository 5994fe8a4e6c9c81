import * as v from 'valibot';
import { NEWS_TOPIC } from './topics';

const FORMAT_VERSION = 1;

export type AnnouncedEndpoint = 'restrictions' | 'news';

const stateSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  subscriptions: v.array(
    v.object({
      topic: v.string(),
      /** False until a response has shown which items of the topic existed at subscription. */
      hasBaseline: v.boolean(),
    }),
  ),
  /** Hashes of the ids that must not be announced again, the most recently listed first. */
  seenIdHashes: v.object({ restrictions: v.array(v.number()), news: v.array(v.number()) }),
});

export type AnnouncementState = v.InferOutput<typeof stateSchema>;
export type Subscription = AnnouncementState['subscriptions'][number];

export const EMPTY_STATE: AnnouncementState = {
  version: FORMAT_VERSION,
  subscriptions: [],
  seenIdHashes: { restrictions: [], news: [] },
};

/** Returns EMPTY_STATE when `json` is null, corrupt or of another format version. */
export function parseAnnouncementState(json: string | null): AnnouncementState {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), stateSchema), json);
  return result.success ? result.output : EMPTY_STATE;
}

/** Replaces the subscriptions with `topics`. A topic that stays keeps its baseline. */
export function applyTopics(state: AnnouncementState, topics: string[]): AnnouncementState {
  const subscriptions = topics.map((topic) => ({
    topic,
    hasBaseline: state.subscriptions.some((old) => old.topic === topic && old.hasBaseline),
  }));
  return { ...state, subscriptions };
}

export function getTopicEndpoint(topic: string): AnnouncedEndpoint {
  return topic === NEWS_TOPIC ? 'news' : 'restrictions';
}

export function getSubscribedEndpoints(subscriptions: Subscription[]): AnnouncedEndpoint[] {
  return [...new Set(subscriptions.map(({ topic }) => getTopicEndpoint(topic)))];
}
