import { nanoid } from 'nanoid';

import {
  deleteCustomPhrase,
  upsertCustomPhrase,
  validateDraft,
} from '../domain/customPhrases';
import { listPhraseMedia } from '../domain/phraseMedia';
import { normalizePhraseText } from '../domain/phraseText';
import { createMediaImporter } from './phraseLibraryImport';
import { createMediaStore } from './phraseLibraryMedia';

export function createPhraseLibrary({
  documentStore,
  files,
  pickers,
  speaker,
}) {
  const mediaStore = createMediaStore({ documentStore, files });
  const importer = createMediaImporter({
    documentStore,
    files,
    mediaStore,
    pickers,
    speaker,
  });

  // Media is deleted only after the write, so a stored phrase never loses it.
  async function commitChange(applyChange) {
    const { customPhrases, usageCounts } = documentStore.getState().document;
    documentStore.update(applyChange);
    if (!(await documentStore.flush())) {
      documentStore.update(document => ({
        ...document,
        customPhrases,
        usageCounts,
      }));
      return { errorCode: 'write_failed' };
    }
    await mediaStore.deleteOrphanMedia();
    return { errorCode: null };
  }

  /** Resolves `{ errorCode }`, which is null once the phrase is stored. */
  async function savePhrase(draft) {
    const { customPhrases } = documentStore.getState().document;
    const errorCode = validateDraft(draft, customPhrases);
    if (errorCode) {
      return { errorCode };
    }
    const now = new Date().toISOString();
    const phrase = {
      ...draft,
      id: draft.id ?? nanoid(),
      textAr: normalizePhraseText(draft.textAr),
      createdAt: draft.createdAt ?? now,
      updatedAt: now,
    };
    return commitChange(document => upsertCustomPhrase(document, phrase));
  }

  /** Resolves `{ errorCode }`, which is null once the deletion is stored. */
  function deletePhrase(id) {
    return commitChange(document => deleteCustomPhrase(document, id));
  }

  /** Deletes the files imported for `draft` that no saved phrase uses. */
  function releaseDraftMedia(draft) {
    return mediaStore.releaseFiles(
      listPhraseMedia(draft).map(({ fileName }) => fileName),
    );
  }

  return {
    savePhrase,
    deletePhrase,
    importPhoto: importer.importPhoto,
    importRecording: importer.importRecording,
    releaseDraftMedia,
    getMediaUri: mediaStore.getMediaUri,
    deleteOrphanMedia: mediaStore.deleteOrphanMedia,
  };
}
