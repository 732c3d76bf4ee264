import { expect, test as baseTest } from '@playwright/test';

import { collectConsoleProblems } from './consoleProblems';
import { advanceClockToMorning, backend } from './data/backend';

export { expect };

export const test = baseTest.extend({
  /** A banner covers the top of the screen. A test of banners turns this off with `test.use`. */
  shouldDismissBanners: [true, { option: true }],

  backend: async ({}, provide) => {
    await advanceClockToMorning();
    await provide(backend);
  },

  business: async ({ backend }, provide) => provide(await backend.createBusiness()),

  customer: async ({ business }, provide) => provide(await business.createCustomer()),

  /** Sets a page up, and fails the test if that page logs a warning or an error. */
  preparePage: async ({ shouldDismissBanners }, provide) => {
    const problems = [];
    await provide(async (page) => {
      collectConsoleProblems(page, problems);
      if (shouldDismissBanners) {
        await page.addInitScript('window.shouldDismissBanners = true');
      }
      return page;
    });
    expect(problems, 'console warnings and errors').toEqual([]);
  },

  page: async ({ page, preparePage }, provide) => provide(await preparePage(page)),

  /** Returns a function that opens another phone, with storage of its own. */
  openPage: async ({ browser, preparePage }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return preparePage(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
