import { useCallback } from 'react';
import { audioClips } from '../assets/audioClips';
import { useServices } from '../context/ServicesContext';

/**
 * Returns a function that only plays `{ text, audioFile, recording }`, with the
 * current voice and rate: no caption, log entry or usage count. It resolves to
 * the result of speaker.speak.
 */
export function usePlayMessage() {
  const { speaker, documentStore, phraseLibrary } = useServices();

  return useCallback(
    ({ text, audioFile, recording }) => {
      const { voice, speechRate } = documentStore.getState().document.settings;
      let audioSource = null;
      if (audioFile) {
        audioSource = audioClips[voice][audioFile];
      } else if (recording) {
        audioSource = { uri: phraseLibrary.getMediaUri(recording.fileName) };
      }
      return speaker.speak({ text, audioSource, speechRate });
    },
    [speaker, documentStore, phraseLibrary],
  );
}
