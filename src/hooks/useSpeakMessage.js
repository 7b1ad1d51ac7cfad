import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { usePlayMessage } from './usePlayMessage';

/**
 * The one path from a tap to speech. The audio is requested first. The message
 * is recorded on the tap, because no engine can prove that it was heard; a
 * repeat is not recorded again.
 */
export function useSpeakMessage() {
  const { speaker, captionStore, appActions } = useServices();
  const playMessage = usePlayMessage();

  return useCallback(
    (message, { isRepeat = false, isTileTruncated = false } = {}) => {
      playMessage(message).then(({ status, errorCode }) => {
        if (status === 'failed') {
          captionStore.showMessage({ message, noticeCode: errorCode });
        }
      });
      captionStore.showMessage({ message, isTileTruncated });
      if (!isRepeat) {
        appActions.recordMessage(message);
      }
      speaker.isVolumeLow().then(isLow => {
        if (isLow) {
          captionStore.showLowVolume(message);
        }
      });
    },
    [playMessage, speaker, captionStore, appActions],
  );
}
