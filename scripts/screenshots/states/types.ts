import type { ParseKeys } from 'i18next';
import type { Settings, UserRecords } from '@/lib/records/types';
import type { FeedScenario } from '../../../dev/feed/scenarios';
import type { DevSettings } from '../../../dev/simulation/devSettings';

/** A translation key, or text that is the same in every language, such as a name from the feed. */
export type Label = ParseKeys | { text: string };

export type Step =
  | { tap: Label }
  | { fill: Label; value: string }
  | { waitFor: Label }
  | { scrollTo: Label }
  /** Changes controls of the control panel. */
  | { set: Partial<DevSettings> }
  /** Syncs against another scenario without restarting the app. */
  | { resync: FeedScenario };

export interface AppSetup {
  controls?: Partial<DevSettings>;
  /** Replace the sample records. A string is stored as it is. */
  records?: { [Name in Exclude<keyof UserRecords, 'settings'>]?: UserRecords[Name] | string };
  settings?: Partial<Settings>;
}

export interface AppState extends AppSetup {
  /** `<screen>` for a screen's usual state, and `<screen>--<state>` for the others. */
  name: string;
  steps?: Step[];
  /** Text that proves that the state has been reached. */
  expected: Label;
}
