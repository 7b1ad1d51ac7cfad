import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { strings } from '../i18n/strings';
import { usePlayMessage } from './usePlayMessage';

const { speechNotices } = strings.speaker;

/** Plays a message for the carer. `notice` explains wrong or missing sound. */
export function useMessagePreview() {
  const { speaker } = useServices();
  const playMessage = usePlayMessage();
  const [isPlaying, setIsPlaying] = useState(false);
  const [notice, setNotice] = useState(null);

  async function startPreview(message) {
    setNotice(null);
    setIsPlaying(true);
    const { status, errorCode, engine } = await playMessage(message);
    setIsPlaying(false);
    if (status === 'failed') {
      setNotice(speechNotices[errorCode]);
    } else if (message.recording && engine === 'voice') {
      setNotice(strings.phraseEditor.voice.fallbackNotice);
    } else if (status === 'completed' && (await speaker.isVolumeLow())) {
      setNotice(speechNotices.low_volume);
    }
  }

  const resetPreview = useCallback(() => {
    speaker.stop();
    setNotice(null);
  }, [speaker]);

  return { isPlaying, notice, startPreview, resetPreview };
}
