import { expect } from '@playwright/test';
import { findCenter, findVisible, openApp, tapControls } from './support/app';
import { test } from './support/test';

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test(`the Home tiles do not move when Most Used appears at ${viewport.width} x ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { insets: { top: 24, bottom: 24 } });
    const initialCenter = await findCenter(page, 'home-basic_needs');

    await tapControls(
      page,
      'home-basic_needs',
      ...Array(3).fill('phrase-bn_water'),
      'toolbar-back',
    );
    await findVisible(page, 'most-used-bn_water').waitFor();

    expect(await findCenter(page, 'home-basic_needs')).toEqual(initialCenter);
  });
}
