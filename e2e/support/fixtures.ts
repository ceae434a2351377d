import {expect, test as baseTest} from '@playwright/test';

import {PreviewApp} from './PreviewApp';

export {expect};

/** Adds `app`, which also fails the test when the page throws an uncaught error. */
export const test = baseTest.extend<{app: PreviewApp}>({
  app: async ({page, baseURL}, runTest) => {
    if (!baseURL) {
      throw new Error('baseURL is not set; globalSetup sets PREVIEW_URL');
    }
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack || error.message),
    );

    await runTest(new PreviewApp(page, baseURL));

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
