import { CONTENT_STATES } from './contentStates';
import { FEED_LIST_STATES } from './feedLists';
import { HELP_STATES } from './helpStates';
import { HOME_STATES } from './homeStates';
import { SETTINGS_STATES } from './settingsStates';

/** Every screen in every state. The screenshots and the accessibility and layout tests share it. */
export const APP_STATES = [
  ...HOME_STATES,
  ...HELP_STATES,
  ...FEED_LIST_STATES,
  ...CONTENT_STATES,
  ...SETTINGS_STATES,
];
