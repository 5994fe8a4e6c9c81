import { test as baseTest, expect } from '@playwright/test';
import { resolveLanguage } from '@/i18n/languages';
import { AppDriver } from '../../scripts/screenshots/AppDriver';

/** `app` operates the page in the test's locale, and fails the test on an uncaught page error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page, locale }, runTest) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(new AppDriver(page, resolveLanguage(locale ?? 'en', [])));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
