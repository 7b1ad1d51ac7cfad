import { expect } from '@playwright/test';
import {
  findCenter,
  findVisible,
  openSettings,
  waitForPreloading,
} from '../../../scripts/browser/previewControls';
import { createDocument } from '../../fixtures/documents';

export { findCenter, findVisible, openSettings, waitForPreloading };

const DOCUMENT_KEY = 'nabra.data';
const DEBOUNCE_WAIT_MS = 450;

function storeDocumentOnce([key, text]) {
  if (localStorage.getItem(key) === null) {
    localStorage.setItem(key, text);
  }
}

/**
 * Opens the preview with safe-area insets. `document` and `settings` are stored
 * first; without them it is a fresh install.
 */
export async function openApp(
  page,
  { document, settings, insets = { top: 47, bottom: 34 } } = {},
) {
  if (document || settings) {
    const storedDocument = createDocument({
      ...document,
      settings: { ...document?.settings, ...settings },
    });
    await page.addInitScript(storeDocumentOnce, [
      DOCUMENT_KEY,
      JSON.stringify(storedDocument),
    ]);
  }
  await page.goto(`/?${new URLSearchParams(insets)}`);
  await expect(page.getByTestId('settings-button')).toBeVisible();
}

/** Taps each control in turn, and waits out the debounce interval after each. */
export async function tapControls(page, ...testIds) {
  for (const testId of testIds) {
    await findVisible(page, testId).tap();
    await page.waitForTimeout(DEBOUNCE_WAIT_MS);
  }
}

export async function holdControl(page, testId, durationMs) {
  await findVisible(page, testId).hover();
  await page.mouse.down();
  await page.waitForTimeout(durationMs);
  await page.mouse.up();
}

/** Playwright itself only taps. */
export async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

export async function pressBack(page) {
  await page.getByRole('button', { name: 'رجوع' }).tap();
}

export function readStoredDocument(page) {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key)),
    DOCUMENT_KEY,
  );
}
