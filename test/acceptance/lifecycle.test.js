import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../fakes/fakeStorage';
import { runIdleCallbacks } from '../support/idleCallbacks';
import {
  getButton,
  openSettings,
  pressButton,
  pressButtons,
} from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';
import { installAppState } from '../support/systemEvents';

test('no screen shows before the settings are loaded', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {}));

  await renderApp({ storage });

  expect(screen.getByTestId('app-root')).toBeEmptyElement();
});

test('leaving the foreground releases the player', async () => {
  const changeAppState = installAppState();
  const { speaker } = await renderApp();
  await pressButton('نعم');

  await changeAppState('inactive');

  expect(speaker.openPlayerCount).toBe(0);
});

describe('the display', () => {
  test('stays awake on a speaker screen', async () => {
    const { keepAwake } = await renderSection('feelings');

    expect(keepAwake.isActive).toBe(true);
  });

  test('may sleep on a carer screen', async () => {
    const { keepAwake } = await renderApp();

    await openSettings();

    expect(keepAwake.isActive).toBe(false);
  });

  test('may sleep with the setting off', async () => {
    const { keepAwake } = await renderApp({ settings: { keepAwake: false } });

    expect(keepAwake.isActive).toBe(false);
  });
});

describe('after a rendering error', () => {
  function BrokenGradientView() {
    throw new Error('Simulated rendering failure');
  }

  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test('Yes and No still speak', async () => {
    const { speaker } = await renderSection('pain', {
      GradientView: BrokenGradientView,
    });

    await pressButtons(['نعم', 'لا']);

    expect(speaker.calls.map(call => call.audioSource)).toEqual([
      'standard/answer_yes.mp3',
      'standard/answer_no.mp3',
    ]);
  });

  test('in a preloaded section, Home stays usable', async () => {
    await renderApp({ GradientView: BrokenGradientView });

    await runIdleCallbacks();

    expect(getButton('احتياجاتي')).toBeOnTheScreen();
  });

  test('retry returns to Home', async () => {
    await renderSection('pain', { GradientView: BrokenGradientView });

    await pressButton('إعادة المحاولة');

    expect(getButton('احتياجاتي')).toBeOnTheScreen();
  });
});
