import type { Page } from '@playwright/test';

/** The fields of React's internal node that lead from a DOM element to the props of its `Text`. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. */
function observeText(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);

      const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      let scale = fontScale;
      // The components between this element and its parent element hold the props.
      let fiber = hostFiber?.return;
      while (fiber && typeof fiber.type !== 'string') {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) scale = 1;
        scale = Math.min(scale, props?.maxFontSizeMultiplier ?? Infinity);
        fiber = fiber.return;
      }

      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Scales text as a phone's font size setting does, up to each text's `maxFontSizeMultiplier`.
 * `useWindowDimensions().fontScale` stays 1, because react-native-web has no such setting.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(observeText, fontScale);
}
