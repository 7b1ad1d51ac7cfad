import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';
import { subscribeToForeground } from './subscribeToForeground';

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
    const unsubscribe = subscribeToForeground(keepAwake.activate);
    return () => {
      unsubscribe();
      keepAwake.deactivate();
    };
  }, [isEnabled, keepAwake]);
}
