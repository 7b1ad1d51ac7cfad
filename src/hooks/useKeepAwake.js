import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';

/** Keeps the display on while the calling screen has focus: the speaker may be unable to unlock it. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  const isEnabled = useSetting('keepAwake');

  useFocusEffect(
    useCallback(() => {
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
    }, [isEnabled, keepAwake]),
  );
}
