// Shared by the browser tests and the benchmark.

/**
 * Runs inside the page. It lets a run advance the clock that taps are stamped
 * with, and no timer, so that no audio timeout fires early.
 */
function installDebounceSkip() {
  const DEBOUNCE_INTERVAL_MS = 400;
  const readClock = performance.now.bind(performance);
  let skippedMs = 0;
  performance.now = () => readClock() + skippedMs;
  window.skipDebounceInterval = () => {
    skippedMs += DEBOUNCE_INTERVAL_MS;
  };
}

/** Hidden screens and pages stay in the document, with their test IDs. */
function findVisible(page, testId) {
  return page
    .getByTestId(testId)
    .and(page.locator('[data-testid]:not([aria-hidden=true] *)'));
}

async function findCenter(page, testId) {
  const { x, y, width, height } = await findVisible(page, testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Numbers is the last section to be preloaded. */
function waitForPreloading(page) {
  return page.getByTestId('phrase-nm_0').waitFor({ state: 'attached' });
}

async function openSettings(page) {
  await page.getByTestId('settings-button').hover();
  await page.mouse.down();
  await page.getByTestId('settings-screen').waitFor();
  await page.mouse.up();
}

module.exports = {
  findCenter,
  findVisible,
  installDebounceSkip,
  openSettings,
  waitForPreloading,
};
