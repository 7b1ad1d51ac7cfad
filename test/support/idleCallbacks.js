import { act } from '@testing-library/react-native';

// The Jest preset has no idle callbacks. These run only when a test asks.
const pendingCallbacks = new Set();

global.requestIdleCallback = callback => {
  pendingCallbacks.add(callback);
  return callback;
};
global.cancelIdleCallback = callback => pendingCallbacks.delete(callback);

/** Runs the idle callbacks that have been requested so far. */
export async function runPendingIdleCallbacks() {
  const callbacks = [...pendingCallbacks];
  pendingCallbacks.clear();
  await act(async () => callbacks.forEach(callback => callback()));
}

/** Runs every idle callback, including those that the first ones request. */
export async function runIdleCallbacks() {
  while (pendingCallbacks.size > 0) {
    await runPendingIdleCallbacks();
  }
}
