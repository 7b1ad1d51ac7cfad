import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createDocument } from '../fixtures/documents';
import './idleCallbacks';
import './ignoreModalWarning';
import { advanceTime, pressTestId, turnPage } from './interactions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 10, 30) });
});

function createSeededStorage(document, settings) {
  if (!document && !settings) {
    return createFakeStorage();
  }
  return createFakeStorage(
    JSON.stringify(
      createDocument({
        ...document,
        settings: { ...document?.settings, ...settings },
      }),
    ),
  );
}

/**
 * Starts the whole App on fake adapters and fake timers, at 10:30 local time on
 * 9 January 2027. `document` and `settings` are stored first; without them it
 * is a fresh install.
 */
export async function renderApp({
  document,
  settings,
  storage = createSeededStorage(document, settings),
  files,
  GradientView,
} = {}) {
  const adapters = createFakeAdapters({ storage, files, GradientView });

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return { ...adapters, speaker: adapters.fakeSpeaker };
}

export async function restartApp({ storage, files }) {
  screen.unmount();
  return renderApp({ storage, files });
}

/** Starts the App and opens the section of the Home tile `home-<sectionId>`. */
export async function renderSection(sectionId, options) {
  const app = await renderApp(options);
  while (screen.queryByTestId(`home-${sectionId}`) === null) {
    await turnPage();
  }
  await pressTestId(`home-${sectionId}`);
  await advanceTime(500);
  return app;
}
