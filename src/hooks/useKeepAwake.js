import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';

/** Keeps the display on while `isScreenVisible`: the speaker may be unable to unlock it. */
export function useKeepAwake(isScreenVisible) {
  const { keepAwake } = useServices();
  const isEnabled = useSetting('keepAwake') && isScreenVisible;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate();
    // Android may have replaced the Activity that held the flag.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        keepAwake.activate();
      }
    });
    return () => {
      subscription.remove();
      keepAwake.deactivate();
    };
  }, [isEnabled, keepAwake]);
}
