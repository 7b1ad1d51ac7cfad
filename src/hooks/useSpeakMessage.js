import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { usePreviewMessage } from './usePreviewMessage';

/**
 * The one path from a tap to speech. The audio is requested first. The message
 * is recorded on the tap, because no engine can prove that it was heard; a
 * repeat is not recorded again.
 */
export function useSpeakMessage() {
  const { speaker, captionStore, appActions } = useServices();
  const playMessage = usePreviewMessage();

  return useCallback(
    (message, { isRepeat = false } = {}) => {
      playMessage(message).then(({ status, errorCode }) => {
        if (status === 'failed') {
          captionStore.showMessage(message, errorCode);
        }
      });
      captionStore.showMessage(message);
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
