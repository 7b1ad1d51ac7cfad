import { test as baseTest } from '@playwright/test';

// Chromium spends over a second on each new context, so the tests of one worker
// share a context, and each gets a new tab with empty storage.

async function provideSharedTab({ browser }, provide, { project }) {
  const { baseURL, hasTouch, viewport } = project.use;
  const context = await browser.newContext({ baseURL, hasTouch, viewport });
  // This tab keeps the window open between tests.
  await provide(await context.newPage());
  await context.close();
}

async function providePage({ sharedTab, baseURL }, provide) {
  const context = sharedTab.context();
  const session = await context.newCDPSession(sharedTab);
  await session.send('Storage.clearDataForOrigin', {
    origin: baseURL,
    storageTypes: 'local_storage,indexeddb',
  });
  await session.detach();

  const page = await context.newPage();
  await provide(page);
  await page.close();
}

export const test = baseTest.extend({
  sharedTab: [provideSharedTab, { scope: 'worker' }],
  page: providePage,
});
