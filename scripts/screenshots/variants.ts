import type { ViewportSize } from '@playwright/test';
import type { Language } from '@/i18n/languages';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './AppDriver';
import { APP_STATES } from './states';
import type { AppState } from './states/types';

/** One directory of screenshots. */
export interface Variant {
  name: string;
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
  states: AppState[];
}

const regular = {
  viewport: PHONE_VIEWPORT,
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
  states: APP_STATES,
} satisfies Omit<Variant, 'name'>;
const small = { ...regular, viewport: SMALL_PHONE_VIEWPORT };
const usualStates = APP_STATES.filter(({ name }) => !name.includes('--'));

export const VARIANTS: Variant[] = [
  { ...regular, name: 'light-390' },
  { ...regular, name: 'dark-390', colorScheme: 'dark' },
  { ...small, name: 'light-360' },
  { ...small, name: 'dark-360', colorScheme: 'dark' },
  { ...small, name: 'de-360', language: 'de', states: usualStates },
  { ...small, name: 'hu-360', language: 'hu', states: usualStates },
  { ...small, name: 'large-text-360', fontScale: 2, states: usualStates },
];
