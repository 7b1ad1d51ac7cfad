import { installDebounceSkip } from '../../../scripts/browser/previewControls';
import { findLayoutFaults } from './findLayoutFaults';

/** A step that turns every remaining page. Any other step is the test ID of a control to tap. */
export const REMAINING_PAGES = null;

// Runs inside the page: a round trip for each of 4,000 taps would take minutes.
async function runSteps({
  steps,
  remainingPagesStep,
  auditOptions,
  findFaults,
}) {
  const faults = new Set();
  const reachedTestIds = new Set();
  let controls;

  async function auditScreen() {
    await new Promise(resolve => setTimeout(resolve));
    findFaults(auditOptions).forEach(fault => faults.add(fault));
    const buttons = [
      ...document.querySelectorAll('button[data-testid]:enabled'),
    ];
    controls = new Map(
      buttons
        .filter(button => !button.closest('[aria-hidden=true]'))
        .map(button => [button.dataset.testid, button]),
    );
    controls.forEach((_, testId) => reachedTestIds.add(testId));
  }

  // Hit-tests the centre, so a covered control is not tapped.
  async function tapControl(testId) {
    if (!controls.has(testId)) {
      throw new Error(`No page has an enabled control with testID ${testId}.`);
    }
    const { x, y, width, height } = controls
      .get(testId)
      .getBoundingClientRect();
    window.skipDebounceInterval();
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      .closest('button')
      .click();
    await auditScreen();
  }

  await auditScreen();
  for (const testId of steps) {
    while (!controls.has(testId) && controls.has('page-next')) {
      await tapControl('page-next');
    }
    if (testId !== remainingPagesStep) {
      await tapControl(testId);
    }
  }
  return { faults: [...faults], reachedTestIds: [...reachedTestIds] };
}

/** Takes `steps` in turn, paging to each control, and audits the screen after every tap. */
export async function auditSteps(page, steps, auditOptions) {
  // The audit reads geometry only, and a transparent page is not painted.
  await page.addStyleTag({ content: 'html { opacity: 0 }' });
  await page.evaluate(installDebounceSkip);
  const findFaults = await page.evaluateHandle(`(${findLayoutFaults})`);
  return page.evaluate(runSteps, {
    steps,
    remainingPagesStep: REMAINING_PAGES,
    auditOptions,
    findFaults,
  });
}
