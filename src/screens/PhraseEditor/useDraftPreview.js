import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { countCharacters, MAX_TEXT_LENGTH } from '../../domain/limits';
import { normalizePhraseText } from '../../domain/phraseText';
import { usePlayMessage } from '../../hooks/usePlayMessage';
import { strings } from '../../i18n/strings';

const { speechNotices } = strings.speaker;

/** Plays a draft as its tile would. `notice` explains wrong or missing sound. */
export function useDraftPreview({ textAr, recording }) {
  const text = normalizePhraseText(textAr);
  const { speaker } = useServices();
  const playMessage = usePlayMessage();
  const [isPlaying, setIsPlaying] = useState(false);
  const [notice, setNotice] = useState(null);

  // A replaced recording, or a closed editor, must not keep playing.
  useEffect(
    () => () => {
      speaker.stop();
      setNotice(null);
    },
    [speaker, recording],
  );

  async function startPreview() {
    setNotice(null);
    setIsPlaying(true);
    const { status, errorCode, engine } = await playMessage({
      text,
      recording,
    });
    setIsPlaying(false);
    if (status === 'failed') {
      setNotice(speechNotices[errorCode]);
    } else if (recording && engine === 'voice') {
      setNotice(strings.phraseEditor.voice.fallbackNotice);
    } else if (status === 'completed' && (await speaker.isVolumeLow())) {
      setNotice(speechNotices.low_volume);
    }
  }

  const isTextValid = text !== '' && countCharacters(text) <= MAX_TEXT_LENGTH;

  return {
    canPlay: isTextValid || recording !== null,
    isPlaying,
    notice,
    togglePreview: isPlaying ? speaker.stop : startPreview,
  };
}
