import { expect } from '@playwright/test';
import { createLogEntry, createRows } from '../fixtures/documents';
import { openApp, openSettings, tapControls } from './support/app';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  const log = createRows(40, id => createLogEntry(id, { text: `رسالة ${id}` }));
  await openApp(page, { document: { log } });
  await openSettings(page);
  await tapControls(page, 'settings-log');
});

test('the rows fill the screen without a scroll', async ({ page }) => {
  await expect(page.getByTestId('log-entry').nth(5)).toBeInViewport();
});

test('the rows fill the screen again after a filter without a match', async ({
  page,
}) => {
  await tapControls(page, 'log-filter-pain', 'log-filter-all');

  await expect(page.getByTestId('log-entry').nth(5)).toBeInViewport();
});

test('scrolling reaches the oldest entry', async ({ page }) => {
  await page.getByTestId('log-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('رسالة 0')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
