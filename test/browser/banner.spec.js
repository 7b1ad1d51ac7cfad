import { expect } from '@playwright/test';
import { findCenter, openApp, tapControls } from './support/app';
import { test } from './support/test';

for (const testId of ['answer-yes', 'answer-no']) {
  test(`a banner in Yes/No mode leaves the centre of ${testId} uncovered`, async ({
    page,
  }) => {
    await page.route('**/*.mp3', route => route.abort());
    await openApp(page, { settings: { yesNoOnly: true } });
    await tapControls(page, 'answer-no');
    await page.getByTestId('speech-error-banner').waitFor();

    const topTestId = await page.evaluate(
      ({ x, y }) =>
        document.elementFromPoint(x, y).closest('button').dataset.testid,
      await findCenter(page, testId),
    );

    expect(topTestId).toBe(testId);
  });
}
