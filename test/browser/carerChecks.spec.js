import { expect } from '@playwright/test';
import { createLogEntry, createRows } from '../fixtures/documents';
import {
  findVisible,
  holdControl,
  openApp,
  openSettings,
  pressBack,
  tapControls,
} from './support/app';
import {
  expectFinishedClip,
  readActivity,
  spyOnDevice,
} from './support/deviceSpies';
import { test } from './support/test';

function readRects(page, testIdPattern) {
  return findVisible(page, testIdPattern).evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
}

test.describe('check 6: Yes/No mode', () => {
  test('shows only its two tiles and the gear after a restart', async ({
    page,
  }) => {
    await openApp(page);
    await openSettings(page);
    await tapControls(page, 'setting-yesNoOnly');

    await page.reload();

    await expect(page.getByRole('button')).toHaveText(['', 'نعم', 'لا']);
  });

  test('ignores a short press on the gear', async ({ page }) => {
    await openApp(page, { settings: { yesNoOnly: true } });

    await holdControl(page, 'settings-button', 500);
    await page.waitForTimeout(2000);

    await expect(page.getByTestId('settings-screen')).toBeHidden();
  });

  test('opens Settings after a press of 2 s', async ({ page }) => {
    await openApp(page, { settings: { yesNoOnly: true } });

    const pressTime = Date.now();
    await openSettings(page);

    expect(Date.now() - pressTime).toBeGreaterThanOrEqual(2000);
  });
});

test('check 7: left-handed screens are one column at the lower left', async ({
  page,
}) => {
  async function expectLowerLeftColumn(testIdPattern) {
    const rects = await readRects(page, testIdPattern);
    expect(new Set(rects.map(rect => rect.left))).toEqual(new Set([12]));
    expect(Math.max(...rects.map(rect => rect.right))).toBeLessThan(330);
    expect(Math.min(...rects.map(rect => rect.top))).toBeGreaterThanOrEqual(
      844 / 3,
    );
  }
  await openApp(page);
  await openSettings(page);
  await tapControls(page, 'setting-oneHanded');
  await page.getByRole('radio', { name: 'اليسرى' }).tap();
  await pressBack(page);

  await expectLowerLeftColumn(/^home-/);
  await tapControls(page, 'home-basic_needs');
  await expectLowerLeftColumn(/^phrase-/);
  await tapControls(page, 'toolbar-back', 'home-pain');
  await expectLowerLeftColumn(/^pain-/);
  await tapControls(page, 'toolbar-back', 'page-next', 'home-spell');
  await expectLowerLeftColumn(/^group-/);
  await tapControls(page, 'toolbar-back', 'home-yesno');
  await expectLowerLeftColumn(/^answer-/);
});

test('check 8: font step 5 doubles category text, in one column', async ({
  page,
}) => {
  await openApp(page);
  await openSettings(page);

  await page.getByTestId('setting-fontStep').tap({ position: { x: 8, y: 24 } });
  await pressBack(page);
  await tapControls(page, 'home-basic_needs');

  await expect(page.getByText('أريد ماء')).toHaveCSS('font-size', '32px');
  const rects = await readRects(page, /^phrase-/);
  expect(new Set(rects.map(rect => rect.left)).size).toBe(1);
});

test('check 9: clearing the log shows that nothing was spoken yet', async ({
  page,
}) => {
  await openApp(page, { document: { log: createRows(3, createLogEntry) } });
  await openSettings(page);

  await tapControls(page, 'settings-log', 'log-clear', 'dialog-confirm');

  await expect(page.getByText('لم يُنطق شيء بعد')).toBeVisible();
});

test.describe('check 10: My Phrases', () => {
  async function saveText(page, text) {
    await page.getByTestId('editor-text').fill(text);
    await tapControls(page, 'editor-save');
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openSettings(page);
    await tapControls(page, 'settings-phrases', 'custom-list-add');
    await saveText(page, 'أريد شاي');
  });

  test('lists an added phrase', async ({ page }) => {
    await expect(page.getByTestId('custom-list-row')).toContainText('أريد شاي');
  });

  test('lists the edited text', async ({ page }) => {
    await page.getByRole('button', { name: 'تعديل: أريد شاي' }).tap();
    await saveText(page, 'أريد قهوة');

    await expect(page.getByTestId('custom-list-row')).toContainText(
      'أريد قهوة',
    );
  });

  test('has no tile for a deleted phrase', async ({ page }) => {
    await page.getByRole('button', { name: 'حذف: أريد شاي' }).tap();
    await tapControls(
      page,
      'dialog-confirm',
      'header-back',
      'header-back',
      'home-mine',
    );

    await expect(page.getByText('لا توجد عبارات خاصة بعد')).toBeVisible();
  });
});

test('check 11: with vibration off a phrase plays without vibrating', async ({
  page,
}) => {
  await spyOnDevice(page);
  await openApp(page);
  await openSettings(page);
  await tapControls(page, 'setting-vibration');
  await pressBack(page);

  await tapControls(page, 'home-basic_needs', 'phrase-bn_water');

  await expectFinishedClip(page, 'bn_water');
  expect(await readActivity(page, 'vibrations')).toEqual([]);
});
