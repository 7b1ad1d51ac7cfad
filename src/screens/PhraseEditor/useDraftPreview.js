import { useEffect } from 'react';
import { isTextTooLong } from '../../domain/limits';
import {
  isBlankPhraseText,
  normalizePhraseText,
} from '../../domain/phraseText';
import { useMessagePreview } from '../../hooks/useMessagePreview';

/** Plays a draft as its tile would. */
export function useDraftPreview({ textAr, recording }) {
  const text = normalizePhraseText(textAr);
  const { isPlaying, notice, startPreview, resetPreview } = useMessagePreview();

  // A replaced recording, or a closed editor, must not keep playing.
  useEffect(() => {
    return () => resetPreview();
  }, [resetPreview, recording]);

  const isTextValid = !isBlankPhraseText(text) && !isTextTooLong(text);

  return {
    canPlay: isTextValid || recording !== null,
    isPlaying,
    notice,
    togglePreview: isPlaying
      ? resetPreview
      : () => startPreview({ text, recording }),
  };
}
