import { expect } from '@playwright/test';
import { readFile } from 'fs/promises';

import { strings } from '../../src/i18n/strings';
import {
  createTouchDispatcher,
  openApp,
  openSettings,
  readStoredDocument,
} from './support/app';
import { test } from './support/test';

const BACKUP_PATH = 'test/fixtures/backupV1.nabra';
const { results } = strings.backup;

async function restoreBackup(page, path) {
  await openSettings(page);
  await page.getByTestId('settings-backup').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-import').tap();
  await (await fileChooser).setFiles(path);
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByText(results.restored)).toBeVisible();
}

async function reloadWithCorruptDocument(page) {
  await page.evaluate(() => localStorage.setItem('nabra.data', '{'));
  await page.reload();
  await expect(page.getByTestId('storage-notice')).toBeVisible();
}

test('exports the media of a restored backup after a reload', async ({
  page,
}) => {
  await openApp(page);
  await restoreBackup(page, BACKUP_PATH);
  await page.reload();
  await openSettings(page);
  await page.getByTestId('settings-backup').tap();

  const download = page.waitForEvent('download');
  await page.getByTestId('backup-export').tap();

  // The fixture ends in 800 bytes of media and a checksum of 4.
  const readMedia = async path => (await readFile(path)).subarray(-804, -4);
  expect(await readMedia(await (await download).path())).toEqual(
    await readMedia(BACKUP_PATH),
  );
});

test('restores the snapshot after the stored document is corrupted', async ({
  page,
}) => {
  await openApp(page);
  await restoreBackup(page, BACKUP_PATH);
  const { settings, customPhrases } = await readStoredDocument(page);
  await reloadWithCorruptDocument(page);

  await page.getByRole('button', { name: strings.common.close }).tap();
  await openSettings(page);
  await page
    .getByRole('button', {
      name: strings.storage.snapshot.restore,
      exact: true,
    })
    .tap();
  await page.getByTestId('dialog-confirm').tap();

  await expect
    .poll(() => readStoredDocument(page))
    .toMatchObject({ settings, customPhrases });
});

test('keeps the notice between the gear and the bottom bar on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await reloadWithCorruptDocument(page);

  async function measureGap(upperTestId, lowerTestId) {
    const upper = await page.getByTestId(upperTestId).boundingBox();
    const lower = await page.getByTestId(lowerTestId).boundingBox();
    return lower.y - upper.y - upper.height;
  }

  await expect
    .poll(() => measureGap('settings-button', 'storage-notice'))
    .toBeGreaterThan(0);
  expect(await measureGap('storage-notice', 'toolbar-yes')).toBeGreaterThan(0);
});

test('dismisses the notice with a touch that drifts 30 dp', async ({
  page,
}) => {
  await openApp(page);
  await reloadWithCorruptDocument(page);
  const closeButton = page.getByRole('button', { name: strings.common.close });
  // A trial tap waits for the slide to end.
  await closeButton.tap({ trial: true });
  const { x, y } = await closeButton.boundingBox();
  const dispatchTouch = await createTouchDispatcher(page);

  await dispatchTouch('touchStart', { x: x + 50, y: y + 10 });
  await dispatchTouch('touchMove', { x: x + 50, y: y - 20 });
  await dispatchTouch('touchEnd');

  await expect(page.getByTestId('storage-notice')).toBeHidden();
});
