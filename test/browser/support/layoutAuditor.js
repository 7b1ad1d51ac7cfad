import { findLayoutFaults } from './findLayoutFaults';

// Moves only the clock that taps are stamped with, so no audio timeout fires early.
function skipDebounceInterval() {
  window.skippedMs = (window.skippedMs ?? 0) + 400;
  performance.now = () =>
    Performance.prototype.now.call(performance) + window.skippedMs;
}

function readEnabledControls() {
  const buttons = [...document.querySelectorAll('button[data-testid]:enabled')];
  return Object.fromEntries(
    buttons
      .filter(button => button.checkVisibility())
      .map(button => {
        const { x, y, width, height } = button.getBoundingClientRect();
        return [button.dataset.testid, [x + width / 2, y + height / 2]];
      }),
  );
}

/** Moves through the app by real taps, and audits the screen after each one. */
export function createLayoutAuditor(page, auditOptions) {
  const faults = new Set();
  const reachedTestIds = new Set();
  let controlCenters = {};

  async function auditScreen() {
    await page.evaluate(skipDebounceInterval);
    const screenFaults = await page.evaluate(findLayoutFaults, auditOptions);
    screenFaults.forEach(fault => faults.add(fault));
    controlCenters = await page.evaluate(readEnabledControls);
    Object.keys(controlCenters).forEach(testId => reachedTestIds.add(testId));
  }

  function hasControl(testId) {
    return testId in controlCenters;
  }

  /** Turns pages until the control is in view. */
  async function tapControl(testId) {
    while (!hasControl(testId)) {
      if (!hasControl('page-next')) {
        throw new Error(
          `No page has an enabled control with testID ${testId}.`,
        );
      }
      await tapControl('page-next');
    }
    await page.touchscreen.tap(...controlCenters[testId]);
    await auditScreen();
  }

  async function visitRemainingPages() {
    while (hasControl('page-next')) {
      await tapControl('page-next');
    }
  }

  return {
    faults,
    reachedTestIds,
    auditScreen,
    hasControl,
    tapControl,
    visitRemainingPages,
  };
}
