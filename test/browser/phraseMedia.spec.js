import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import {
  openApp,
  openSettings,
  readStoredDocument,
  tapControls,
} from './support/app';
import { spyOnDevice } from './support/deviceSpies';
import { test } from './support/test';

const EXIF_ROTATE_90 = 6;

async function openPhraseList(page) {
  await openApp(page);
  await openSettings(page);
  await tapControls(page, 'settings-phrases');
}

async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  await (await fileChooser).setFiles(file);
}

function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  return chooseFile(page, 'اختيار صورة', { name: 'صورة 1', mimeType, buffer });
}

function chooseRecording(page, name, buffer) {
  return chooseFile(page, 'إضافة تسجيل', {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

async function savePhrase(page) {
  await page.getByTestId('editor-text').fill('سارة');
  await page.getByTestId('editor-save').tap();
  await expect(page.getByTestId('custom-list-row')).toBeVisible();
}

function createImage(background) {
  return sharp({
    create: { width: 2000, height: 1000, channels: 4, background },
  });
}

async function readListPhoto(page) {
  const bytes = await page
    .getByTestId('custom-list-row')
    .locator('img[src^="blob:"]')
    .evaluate(async ({ src }) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  return sharp(Buffer.from(bytes));
}

test.beforeEach(async ({ page }) => {
  await spyOnDevice(page);
  await openPhraseList(page);
  await tapControls(page, 'custom-list-add');
});

test('stores a rotated photo upright at 512 px without EXIF', async ({
  page,
}) => {
  const photo = createImage('teal').withMetadata({
    orientation: EXIF_ROTATE_90,
  });
  await choosePhoto(page, await photo.jpeg().toBuffer());
  await savePhrase(page);

  await openPhraseList(page);

  const { width, height, exif } = await (await readListPhoto(page)).metadata();
  expect({ width, height, exif }).toEqual({
    width: 256,
    height: 512,
    exif: undefined,
  });
});

test('keeps the transparency of a PNG drawing', async ({ page }) => {
  await choosePhoto(
    page,
    await createImage('transparent').png().toBuffer(),
    'image/png',
  );
  await savePhrase(page);

  const { isOpaque } = await (await readListPhoto(page)).stats();
  expect(isOpaque).toBe(false);
});

test('refuses a photo that cannot be decoded', async ({ page }) => {
  await choosePhoto(page, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('تعذّر فتح الصورة');
});

for (const fileName of ['صوت أمي 1.MP3', 'تسجيل جديد']) {
  test(`saves the recording "${fileName}"`, async ({ page }) => {
    const clip = readFileSync('src/assets/audio/standard/bn_water.mp3');
    await chooseRecording(page, fileName, clip);

    await savePhrase(page);

    const { customPhrases } = await readStoredDocument(page);
    expect(customPhrases[0].recording.byteCount).toBe(clip.length);
  });
}

test('refuses a recording that cannot be played', async ({ page }) => {
  await chooseRecording(page, 'memo.mp3', Buffer.from('not audio'));

  await expect(page.getByRole('alert')).toContainText('لا يشغّل صيغة الملف');
});

test('keeps the text and Save in view in the height above a keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 360 });

  await expect(page.getByTestId('editor-text')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('editor-save')).toBeInViewport({ ratio: 1 });
});
