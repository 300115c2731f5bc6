import { test as baseTest, expect } from '@playwright/test';

export { expect };

const START_TIME = new Date('2027-01-08T09:40:00Z');

/** Starts the page's clock at START_TIME, and fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await page.clock.setSystemTime(START_TIME);

    await runTest(page);

    expect(errorMessages, 'console errors').toEqual([]);
  },
});
