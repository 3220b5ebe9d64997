import type { Page } from '@playwright/test';

/** An iPhone's status bar and home indicator, or a small phone's status bar. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const isSmallPhone = page.viewportSize()?.width === 320;
  const insets = isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Scales the text that is on screen as a phone's font setting would. react-native-web ignores that setting, and
 * keeps `maxFontSizeMultiplier` out of the DOM, so the limit is read from the element's React props.
 */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    interface Fiber {
      memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
      return: Fiber | null;
    }

    function getMaxScale(element: Element): number {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier !== undefined) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea')];
    const sizes = elements
      .filter((element) => element.dataset.scaled === undefined)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const multiplier = Math.min(scale, getMaxScale(element));
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }, fontScale);
}
