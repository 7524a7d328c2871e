import { test as baseTest, expect } from '@playwright/test';
import { controlApi } from './api';

export { expect };

/** Starts each test with an empty database, and fails it on an uncaught error in the app. */
export const test = baseTest.extend({
  isolation: [
    async ({ context }, runTest) => {
      const uncaughtErrors = [];
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      await controlApi.post('/reset');

      await runTest();

      expect(uncaughtErrors).toEqual([]);
    },
    { auto: true },
  ],
});
