import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** Loads the stored data at start, and releases the audio outside the foreground. */
export function useAppLifecycle() {
  const { speaker, documentStore, phraseLibrary, temporaryFiles } =
    useServices();

  useEffect(() => {
    speaker.prepareAudio();
    documentStore.load().then(phraseLibrary.deleteOrphanMedia);
    temporaryFiles.deleteAll();

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        speaker.prepareAudio();
      } else {
        // The system would resume an open player when a phone call ends.
        speaker.stop();
        documentStore.flush();
      }
    });
    return () => subscription.remove();
  }, [speaker, documentStore, phraseLibrary, temporaryFiles]);
}
