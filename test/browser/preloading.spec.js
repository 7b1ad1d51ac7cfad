import { expect } from '@playwright/test';
import { openApp, tapControls, waitForPreloading } from './support/app';
import { expectFinishedClip, spyOnDevice } from './support/deviceSpies';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await spyOnDevice(page);
  await openApp(page);
  await waitForPreloading(page);
});

test('a touch reaches the tile in view, and no hidden one', async ({
  page,
}) => {
  await tapControls(page, 'home-basic_needs', 'page-next', 'phrase-bn_food');

  await expectFinishedClip(page, 'bn_food');
});

test('the Tab key skips the hidden screens', async ({ page }) => {
  await page.getByTestId('home-conversation').focus();

  await page.keyboard.press('Tab');

  await expect(page.getByTestId('toolbar-back')).toBeFocused();
});
