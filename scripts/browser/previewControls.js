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

/** Screens lower in the stack stay in the page, hidden, with their test IDs. */
function findVisible(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

async function findCenter(page, testId) {
  const { x, y, width, height } = await findVisible(page, testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function openSettings(page) {
  await page.getByTestId('settings-button').hover();
  await page.mouse.down();
  await page.getByTestId('settings-screen').waitFor();
  await page.mouse.up();
}

module.exports = { findCenter, findVisible, installDebounceSkip, openSettings };
