import { AppState } from 'react-native';

/** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
