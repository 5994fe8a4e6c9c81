import { expect, test } from '@playwright/test';
import { CONTROL_SELECTOR } from '../scripts/screenshots/AppDriver';
import { findAxeViolations } from './support/findAxeViolations';
import { findControlFaults } from './support/findControlFaults';
import { findTextFaults } from './support/findTextFaults';

// The state tests expect empty results, which a finder that detects nothing would also give.

const TARGET_STYLE = 'width: 48px; height: 48px; cursor: pointer';

for (const [style, expectedFault] of [
  ['overflow-wrap: break-word', 'broken word: Verkehrsmeldungen'],
  ['overflow: hidden', 'clipped or overflowing: Verkehrsmeldungen'],
  ['width: 300px; height: 8px; overflow: hidden', 'clipped or overflowing: Verkehrsmeldungen'],
]) {
  test(`findTextFaults reports a word that does not fit with "${style}"`, async ({ page }) => {
    await page.setContent(`<div id="root" style="width: 60px; ${style}">Verkehrsmeldungen</div>`);
    expect(await page.evaluate(findTextFaults)).toEqual([expectedFault]);
  });
}

for (const [html, expectedFault] of [
  [`<div style="${TARGET_STYLE}">Call</div>`, 'no role'],
  [`<div role="button" style="${TARGET_STYLE}"></div>`, 'no name'],
  [`<div role="button" style="${TARGET_STYLE}; height: 47px">Call</div>`, 'target of 48 × 47 px'],
] as const) {
  test(`findControlFaults reports "${expectedFault}"`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);
    expect(await page.evaluate(findControlFaults, CONTROL_SELECTOR)).toEqual([
      expect.stringContaining(expectedFault),
    ]);
  });
}

test('findAxeViolations reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #bbb; background: #fff">Call for help</p>');
  expect(await findAxeViolations(page)).toContainEqual(expect.stringMatching(/^color-contrast/));
});
