import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type * as Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Describes each element for which axe reports a serious or critical violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(AXE_SOURCE);
  // The only iframe is the map, which holds just a canvas.
  const violations = await page.evaluate(
    async () => (await axe.run({ iframes: false, resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
