import { expect } from '@playwright/test';
import { CONTROL_SELECTOR, SMALL_PHONE_VIEWPORT } from '../scripts/screenshots/AppDriver';
import { APP_STATES } from '../scripts/screenshots/states';
import { findAxeViolations } from './support/findAxeViolations';
import { findControlFaults } from './support/findControlFaults';
import { findTextFaults } from './support/findTextFaults';
import { test } from './support/fixtures';

// The language decides the layout and the theme decides the contrast, so two launches of each
// state cover both themes and the two languages with the longest words.
const VARIANTS = [
  { locale: 'de', colorScheme: 'light' },
  { locale: 'hu', colorScheme: 'dark' },
] as const;

// Halves the time of these tests. Playwright still clears storage, routes and scripts between them.
test.use({ reuseContext: true });

for (const { locale, colorScheme } of VARIANTS) {
  test.describe(`${locale}, ${colorScheme}, small phone`, () => {
    test.use({ locale, colorScheme, viewport: SMALL_PHONE_VIEWPORT });

    for (const state of APP_STATES) {
      test(`${state.name} is legible and accessible`, async ({ page, app }) => {
        await app.openState(state);

        expect({
          textFaults: await page.evaluate(findTextFaults),
          controlFaults: await page.evaluate(findControlFaults, CONTROL_SELECTOR),
          axeViolations: await findAxeViolations(page),
        }).toEqual({ textFaults: [], controlFaults: [], axeViolations: [] });
      });
    }
  });
}
