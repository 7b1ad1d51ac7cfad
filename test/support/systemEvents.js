import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const originalMethods = new Map();

afterEach(() => {
  originalMethods.forEach((method, emitter) => {
    emitter.addEventListener = method;
  });
  originalMethods.clear();
});

// Not jest.spyOn: restoring a spy would erase the preset's own AppState mock.
function captureListeners(emitter) {
  const listeners = new Set();
  originalMethods.set(emitter, emitter.addEventListener);
  emitter.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

/** Call before rendering. The returned function presses system Back and tells whether the app consumed it. */
export function installSystemBack() {
  const listeners = captureListeners(BackHandler);
  return () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
}

/** Call before rendering. The returned function changes the AppState. */
export function installAppState() {
  const listeners = captureListeners(AppState);
  return appState =>
    act(async () => listeners.forEach(listener => listener(appState)));
}
