import { expect } from '@playwright/test';
import {
  createTouchDispatcher,
  findCenter,
  findVisible,
  openApp,
  readStoredDocument,
  tapControls,
} from './support/app';
import { test } from './support/test';

async function readLoggedTexts(page) {
  await page.waitForTimeout(500);
  const storedDocument = await readStoredDocument(page);
  return storedDocument.log.map(entry => entry.text);
}

test.beforeEach(({ page }) => openApp(page, { settings: {} }));

test('a touch held for 3 s speaks once', async ({ page }) => {
  await tapControls(page, 'home-basic_needs');
  const dispatchTouch = await createTouchDispatcher(page);

  await dispatchTouch('touchStart', await findCenter(page, 'phrase-bn_water'));
  await page.waitForTimeout(3000);
  await dispatchTouch('touchEnd');

  expect(await readLoggedTexts(page)).toEqual(['أريد ماء']);
});

test('a touch held past the end of the pain display still speaks', async ({
  page,
}) => {
  await tapControls(page, 'home-pain', 'pain-8');
  const dispatchTouch = await createTouchDispatcher(page);

  await dispatchTouch('touchStart', await findCenter(page, 'display-yes'));
  await page.waitForTimeout(5000);
  await dispatchTouch('touchEnd');

  expect(await readLoggedTexts(page)).toContain('نعم');
});

test('a touch that drifts 30 dp onto the next tile speaks the first', async ({
  page,
}) => {
  await tapControls(page, 'home-basic_needs');
  const dispatchTouch = await createTouchDispatcher(page);
  const { x, y } = await page.getByTestId('phrase-bn_water').boundingBox();

  await dispatchTouch('touchStart', { x: x + 5, y: y + 50 });
  await dispatchTouch('touchMove', { x: x - 25, y: y + 50 });
  await dispatchTouch('touchEnd');

  expect(await readLoggedTexts(page)).toEqual(['أريد ماء']);
});

test('a double tap on a category opens it and speaks nothing', async ({
  page,
}) => {
  const { x, y } = await findCenter(page, 'home-basic_needs');
  // A busy machine must not stretch the double tap past the debounce interval.
  await page.evaluate(() => {
    const tapTime = performance.now();
    performance.now = () => tapTime;
  });

  await page.mouse.dblclick(x, y);

  await expect(findVisible(page, 'phrase-bn_water')).toBeVisible();
  expect(await readLoggedTexts(page)).toEqual([]);
});

test('with a palm resting on No, only the tapped tile speaks', async ({
  page,
}) => {
  await tapControls(page, 'home-basic_needs');
  const dispatchTouch = await createTouchDispatcher(page);
  const palm = { id: 0, ...(await findCenter(page, 'toolbar-no')) };
  const finger = { id: 1, ...(await findCenter(page, 'phrase-bn_water')) };

  await dispatchTouch('touchStart', palm);
  await dispatchTouch('touchStart', palm, finger);
  await dispatchTouch('touchEnd', finger);
  await dispatchTouch('touchEnd', palm);

  expect(await readLoggedTexts(page)).toEqual(['أريد ماء']);
});

test('a press on the gear that drifts 30 dp opens Settings', async ({
  page,
}) => {
  const dispatchTouch = await createTouchDispatcher(page);
  const { x, y } = await findCenter(page, 'settings-button');

  await dispatchTouch('touchStart', { x, y });
  await dispatchTouch('touchMove', { x: x + 30, y });

  await expect(page.getByTestId('settings-screen')).toBeVisible();
});
