import { expect, test } from '@playwright/test';
import { PHRASE_CATEGORIES } from '../../src/domain/phraseCatalog';
import { createLogEntry, createRows } from '../fixtures/documents';
import {
  findVisible,
  holdControl,
  openApp,
  openSettings,
  pressBack,
  readStoredDocument,
  tapControls,
} from './support/app';
import { spyOnDevice } from './support/deviceSpies';

function readRects(page, testIdPattern) {
  return findVisible(page, testIdPattern).evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
}

test('check 1: a phrase plays to its end, vibrates and is logged', async ({
  page,
}) => {
  const readActivity = await spyOnDevice(page);
  await openApp(page);

  await tapControls(page, 'home-basic_needs', 'phrase-bn_water');

  await expect
    .poll(() => readActivity('finishedClips'))
    .toEqual([expect.stringContaining('bn_water')]);
  expect(await readActivity('vibrations')).toEqual([30, 30]);
  expect((await readStoredDocument(page)).log).toMatchObject([
    { text: 'أريد ماء' },
  ]);
});

test('check 2: the five categories show 86 phrases', async ({ page }) => {
  await openApp(page);
  const nextButton = findVisible(page, 'page-next').and(
    page.locator(':enabled'),
  );
  let phraseCount = 0;

  for (const category of PHRASE_CATEGORIES) {
    await tapControls(page, `home-${category}`);
    phraseCount += await findVisible(page, /^phrase-/).count();
    while (await nextButton.isVisible()) {
      await tapControls(page, 'page-next');
      phraseCount += await findVisible(page, /^phrase-/).count();
    }
    await tapControls(page, 'toolbar-back');
  }

  expect(phraseCount).toBe(86);
});

test('check 3: a phrase tapped three times appears in Most Used', async ({
  page,
}) => {
  await openApp(page);

  await tapControls(
    page,
    'home-basic_needs',
    ...Array(3).fill('phrase-bn_water'),
    'toolbar-back',
  );

  await expect(page.getByTestId('most-used-bn_water')).toBeVisible();
});

test.describe('check 4: pain level 8', () => {
  test('fills the screen for 5 s', async ({ page }) => {
    await openApp(page);
    await tapControls(page, 'home-pain');
    const display = page.getByTestId('pain-display');

    const tapTime = Date.now();
    await page.getByTestId('pain-8').tap();

    await expect(display.getByText('8', { exact: true })).toBeVisible();
    expect(await display.boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });
    await expect(display).toBeHidden();
    expect(Date.now() - tapTime).toBeGreaterThanOrEqual(5000);
  });

  test('is spoken, highlighted and logged', async ({ page }) => {
    const readActivity = await spyOnDevice(page);
    await openApp(page);

    await tapControls(page, 'home-pain', 'pain-8');

    await expect
      .poll(() => readActivity('finishedClips'))
      .toEqual([expect.stringContaining('pain_8')]);
    await expect(
      page.getByTestId('pain-8').getByTestId('tap-highlight'),
    ).toBeVisible();
    expect((await readStoredDocument(page)).log).toMatchObject([
      { source: 'pain', painLevel: 8 },
    ]);
  });
});

test('check 5: Speak, disabled at first, reads three letters and logs them', async ({
  page,
}) => {
  const readActivity = await spyOnDevice(page);
  await openApp(page);
  await tapControls(page, 'home-spell');
  await expect(page.getByTestId('spell-speak')).toBeDisabled();

  await tapControls(page, 'letter-ش', 'letter-ا', 'letter-ي', 'spell-speak');

  expect(await readActivity('spokenTexts')).toEqual(['شاي']);
  expect((await readStoredDocument(page)).log).toMatchObject([
    { source: 'spell', text: 'شاي' },
  ]);
});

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
  await tapControls(page, 'toolbar-back', 'page-next', 'home-yesno');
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

test('check 10: a custom phrase is added, edited and deleted', async ({
  page,
}) => {
  const row = page.getByTestId('custom-list-row');
  await openApp(page);
  await openSettings(page);

  await tapControls(page, 'settings-phrases', 'custom-list-add');
  await page.getByTestId('editor-text').fill('أريد شاي');
  await tapControls(page, 'editor-save');
  await expect(row).toContainText('أريد شاي');

  await page.getByRole('button', { name: 'تعديل: أريد شاي' }).tap();
  await page.getByTestId('editor-text').fill('أريد قهوة');
  await tapControls(page, 'editor-save');
  await expect(row).toContainText('أريد قهوة');

  await page.getByRole('button', { name: 'حذف: أريد قهوة' }).tap();
  await tapControls(page, 'dialog-confirm');
  await expect(row).toHaveCount(0);
  await pressBack(page);
  await pressBack(page);
  await tapControls(page, 'home-mine');
  await expect(page.getByText('لا توجد عبارات خاصة بعد')).toBeVisible();
});

test('check 11: with vibration off a phrase plays without vibrating', async ({
  page,
}) => {
  const readActivity = await spyOnDevice(page);
  await openApp(page);
  await openSettings(page);
  await tapControls(page, 'setting-vibration');
  await pressBack(page);

  await tapControls(page, 'home-basic_needs', 'phrase-bn_water');

  await expect.poll(() => readActivity('finishedClips')).toHaveLength(1);
  expect(await readActivity('vibrations')).toEqual([]);
});
