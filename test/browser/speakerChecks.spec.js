import { expect } from '@playwright/test';
import { PHRASE_CATEGORIES } from '../../src/domain/phraseCatalog';
import {
  findVisible,
  openApp,
  readStoredDocument,
  tapControls,
} from './support/app';
import {
  expectFinishedClip,
  readActivity,
  spyOnDevice,
} from './support/deviceSpies';
import { test } from './support/test';

function expectLoggedEntry(page, expectedEntry) {
  return expect
    .poll(() => readStoredDocument(page))
    .toMatchObject({ log: [expectedEntry] });
}

test.beforeEach(({ page }) => spyOnDevice(page));

test.describe('check 1: a tap on a phrase', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await tapControls(page, 'home-basic_needs', 'phrase-bn_water');
  });

  test('plays its clip to the end', ({ page }) =>
    expectFinishedClip(page, 'bn_water'));

  test('vibrates for 30 ms, like the tap before it', async ({ page }) => {
    expect(await readActivity(page, 'vibrations')).toEqual([30, 30]);
  });

  test('is logged', ({ page }) =>
    expectLoggedEntry(page, { text: 'أريد ماء' }));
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
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await tapControls(page, 'home-pain');
  });

  test('fills the screen', async ({ page }) => {
    const display = page.getByTestId('pain-display');

    await page.getByTestId('pain-8').tap();

    await expect(display.getByText('8', { exact: true })).toBeVisible();
    expect(await display.boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });
  });

  test('shows for 5 s', async ({ page }) => {
    const display = page.getByTestId('pain-display');
    const tapTime = Date.now();
    await page.getByTestId('pain-8').tap();

    await display.waitFor();
    await expect(display).toBeHidden();

    expect(Date.now() - tapTime).toBeGreaterThanOrEqual(5000);
  });

  test('is spoken', async ({ page }) => {
    await tapControls(page, 'pain-8');

    await expectFinishedClip(page, 'pain_8');
  });

  test('is highlighted', async ({ page }) => {
    await tapControls(page, 'pain-8', 'display-close');

    await expect(
      page.getByTestId('pain-8').getByTestId('tap-highlight'),
    ).toBeVisible();
  });

  test('is logged', async ({ page }) => {
    await tapControls(page, 'pain-8');

    await expectLoggedEntry(page, { source: 'pain', painLevel: 8 });
  });
});

test.describe('check 5: the Spelling Board', () => {
  const SPELLING_TAPS = ['letter-ش', 'letter-ا', 'letter-ي', 'spell-speak'];

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await tapControls(page, 'home-spell');
  });

  test('disables Speak while the strip is empty', async ({ page }) => {
    await expect(page.getByTestId('spell-speak')).toBeDisabled();
  });

  test('speaks three letters as a word', async ({ page }) => {
    await tapControls(page, ...SPELLING_TAPS);

    expect(await readActivity(page, 'spokenTexts')).toEqual(['شاي']);
  });

  test('logs the word as spelled', async ({ page }) => {
    await tapControls(page, ...SPELLING_TAPS);

    await expectLoggedEntry(page, { source: 'spell', text: 'شاي' });
  });
});
