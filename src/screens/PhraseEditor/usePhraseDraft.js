import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  createDraft,
  findCustomPhrase,
  hasDraftChanged,
} from '../../domain/customPhrases';
import { normalizePhraseText } from '../../domain/phraseText';

/** The editor's unsaved state, initialised from its route parameters. */
export function usePhraseDraft({ phraseId, spelledText }) {
  const { documentStore } = useServices();
  const [initialDraft] = useState(
    () =>
      findCustomPhrase(documentStore.getState().document, phraseId) ??
      createDraft(spelledText),
  );
  // `recordedText` is the text at the time the recording was attached.
  const [{ draft, recordedText }, setState] = useState({
    draft: initialDraft,
    recordedText: initialDraft.textAr,
  });

  function updateDraft(patch) {
    setState(state => ({
      draft: { ...state.draft, ...patch },
      recordedText: patch.recording
        ? normalizePhraseText(state.draft.textAr)
        : state.recordedText,
    }));
  }

  return {
    draft,
    updateDraft,
    hasChanges: hasDraftChanged(draft, initialDraft),
    isRecordingStale:
      draft.recording !== null &&
      recordedText !== '' &&
      recordedText !== normalizePhraseText(draft.textAr),
  };
}
