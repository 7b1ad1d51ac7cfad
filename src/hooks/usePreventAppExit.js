import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * Consumes a system Back that nothing else handles, because the speaker may be
 * unable to reopen the app. Listeners run newest first, so call this before the
 * navigator mounts.
 */
export function usePreventAppExit() {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);
}
