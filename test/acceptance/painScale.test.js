import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fireTouch,
  holdElement,
  pressTestId,
} from '../support/interactions';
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

describe('a press that outlasts the 5 s of the pain display', () => {
  async function startLatePress() {
    const app = await openPainDisplay();
    await advanceTime(4800);
    await fireTouch(screen.getByTestId('display-yes'), 'down');
    await advanceTime(500);
    return app;
  }

  test('speaks when it is released', async () => {
    const { speaker } = await startLatePress();

    await fireTouch(screen.getByTestId('display-yes'), 'up');

    expect(speaker.calls.at(-1).audioSource).toBe('standard/answer_yes.mp3');
  });

  test.each(['up', 'cancel'])('ends the display on touch %s', async type => {
    await startLatePress();

    await fireTouch(screen.getByTestId('display-yes'), type);

    expect(screen.queryByTestId('pain-display')).toBeNull();
  });

  test('keeps the display open when another finger lifts', async () => {
    await startLatePress();

    await holdElement(screen.getByTestId('display-no'), 100);

    expect(screen.getByTestId('pain-display')).toBeOnTheScreen();
  });

  test('does not shorten the time allowed for a later press', async () => {
    await startLatePress();
    await advanceTime(9000);

    await fireTouch(screen.getByTestId('display-no'), 'down');
    await advanceTime(2000);

    expect(screen.getByTestId('pain-display')).toBeOnTheScreen();
  });

  test('stops holding the display open once it is a resting hand', async () => {
    await startLatePress();

    await advanceTime(10000);

    expect(screen.queryByTestId('pain-display')).toBeNull();
  });
});

test('a paged Pain Scale names every hidden level on its page button', async () => {
  await renderSection('pain', { settings: { oneHanded: true, fontStep: 5 } });

  expect(screen.getByTestId('page-next')).toHaveTextContent('5 إلى 10');
});
