import { getButton } from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';
import { installSystemBack } from '../support/systemEvents';

test.each([
  ['on Home', {}],
  ['in Yes/No mode', { yesNoOnly: true }],
])('system Back %s does not leave the app', async (_, settings) => {
  const pressSystemBack = installSystemBack();
  await renderApp({ settings });

  expect(await pressSystemBack()).toBe(true);
});

test('system Back on a category returns to Home', async () => {
  const pressSystemBack = installSystemBack();
  await renderSection('feelings');

  await pressSystemBack();

  expect(getButton('احتياجاتي')).toBeOnTheScreen();
});
