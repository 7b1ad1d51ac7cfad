import { expect } from '@playwright/test';
import {
  createTouchDispatcher,
  openApp,
  openSettings,
  tapControls,
} from './support/app';
import { test } from './support/test';

const MOVE_COUNT = 20;

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openSettings(page);
});

/** Drags a finger from the centre of the slider. */
async function dragFromSlider(page, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const dispatchTouch = await createTouchDispatcher(page);
  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const fraction = index / MOVE_COUNT;
    await dispatchTouch(index === 0 ? 'touchStart' : 'touchMove', {
      x: x + width / 2 + deltaX * fraction,
      y: y + height / 2 + deltaY * fraction,
    });
  }
  await dispatchTouch('touchEnd');
}

test('a tap on the left end of the font slider selects step 5', async ({
  page,
}) => {
  await page.getByRole('slider').tap({ position: { x: 10, y: 24 } });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '5');
});

test('a drag to the right end of the font slider selects step 1', async ({
  page,
}) => {
  await dragFromSlider(page, { deltaX: 160, deltaY: 20 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '1');
});

test('a vertical drag from the font slider only scrolls', async ({ page }) => {
  await dragFromSlider(page, { deltaX: 80, deltaY: -300 });

  await expect(page.getByTestId('settings-log')).not.toBeInViewport();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '3');
});

test('the sound check plays a real clip to its end', async ({ page }) => {
  await tapControls(page, 'settings-sound-check');

  await page.getByRole('button', { name: 'تشغيل عبارة' }).tap();

  await expect(page.getByTestId('sound-check-clip')).toContainText(
    'اكتمل التشغيل',
  );
});

test('the title is aligned right, as on a phone', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'الإعدادات' });

  await expect(title).toHaveCSS('text-align', 'right');
});
