import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { subscribeToForeground } from './subscribeToForeground';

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
      return subscribeToForeground(checkVoice);
    }, [speaker]),
  );

  return isVoiceMissing;
}
