import type { PushMessage } from '@/services/types';

/** The messages that the control panel can emit. The ids are those of the stand-in feed. */
export const TEST_MESSAGES: Record<string, PushMessage> = {
  'D1 restriction': {
    topic: 'traffic/D1/r-1042',
    title: 'D1: Accident',
    body: 'Left lane closed.',
  },
  'removed restriction': {
    topic: 'traffic/D1/r-0',
    title: 'D1: Roadworks',
    body: 'Right lane closed.',
  },
  'traffic summary': { topic: 'traffic', title: '5 new restrictions', body: 'D1, R1' },
  'news summary': { topic: 'news', title: '4 new articles', body: 'Winter driving and more' },
};
