import { act } from '@testing-library/react-native';

// The Jest preset has no idle callbacks. These run only when a test asks.
const pendingCallbacks = new Set();

global.requestIdleCallback = callback => {
  pendingCallbacks.add(callback);
  return callback;
};
global.cancelIdleCallback = callback => pendingCallbacks.delete(callback);

/** Runs every idle callback, including those that the first ones request. */
export async function runIdleCallbacks() {
  for (const callback of pendingCallbacks) {
    pendingCallbacks.delete(callback);
    await act(async () => callback());
  }
}
