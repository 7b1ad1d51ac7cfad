import { screen } from '@testing-library/react-native';
import { pressTestId } from '../support/interactions';
import { renderSection } from '../support/renderApp';

async function openPainDisplay() {
  const app = await renderSection('pain');
  await pressTestId('pain-8');
  return app;
}

test('Help on the pain display speaks at once', async () => {
  const { speaker } = await openPainDisplay();

  await pressTestId('display-help');

  expect(speaker.calls.at(-1).audioSource).toBe('standard/help_call.mp3');
});

test('Help replaces the pain display with the urgent phrases', async () => {
  await openPainDisplay();

  await pressTestId('display-help');

  expect(screen.queryByTestId('pain-display')).toBeNull();
  expect(screen.getByTestId('phrase-ur_choking')).toBeOnTheScreen();
});

test('an answer leaves the pain display open', async () => {
  await openPainDisplay();

  await pressTestId('display-yes');

  expect(screen.getByTestId('pain-display')).toBeOnTheScreen();
});

test('a paged Pain Scale names every hidden level on its page button', async () => {
  await renderSection('pain', { settings: { oneHanded: true, fontStep: 5 } });

  expect(screen.getByTestId('page-next')).toHaveTextContent('5 إلى 10');
});
