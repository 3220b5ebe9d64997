import { test as baseTest, expect } from '@playwright/test';

import { emulateSafeArea } from './emulatePhone';

/** The page's clock starts at this time and then runs. */
export const BROWSER_NOW = Date.parse('2027-01-14T16:30:00Z');

/** Fails any test in which the page throws, or requests anything from a host other than the preview's. */
export const test = baseTest.extend<{ pageGuard: void }>({
  pageGuard: [
    async ({ page, baseURL }, runTest) => {
      const externalUrls: string[] = [];
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.context().route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      await page.clock.setSystemTime(BROWSER_NOW);
      await emulateSafeArea(page);
      await runTest();
      expect(externalUrls).toEqual([]);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
