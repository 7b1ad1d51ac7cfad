import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** Checks again on each return to the screen or the app, since a voice may have been installed. */
export function useIsVoiceMissing() {
  const { speaker } = useServices();
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function checkVoice() {
        setIsVoiceMissing(!(await speaker.hasArabicVoice()));
      }
      checkVoice();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          checkVoice();
        }
      });
      return () => subscription.remove();
    }, [speaker]),
  );

  return isVoiceMissing;
}
