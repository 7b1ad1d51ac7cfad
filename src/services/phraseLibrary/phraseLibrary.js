import { nanoid } from 'nanoid';

import {
  deleteCustomPhrase,
  isPhraseLimitReached,
  upsertCustomPhrase,
  validateDraftText,
} from '../../domain/customPhrases';
import { normalizePhraseText } from '../../domain/phraseText';
import { createMediaImporter } from './mediaImporter';
import { createMediaStore } from './mediaStore';

export function createPhraseLibrary({
  documentStore,
  files,
  pickers,
  speaker,
  temporaryFiles,
}) {
  const mediaStore = createMediaStore({ documentStore, files });
  const importer = createMediaImporter({
    documentStore,
    mediaStore,
    pickers,
    speaker,
    temporaryFiles,
  });
  let lastCommit = Promise.resolve();

  // Media is deleted only after the write, so a stored phrase never loses it.
  async function commitChange(applyChange) {
    try {
      lastCommit = documentStore.commit(applyChange);
      await lastCommit;
    } catch {
      const { isReadOnly } = documentStore.getState();
      return { errorCode: isReadOnly ? 'storage_read_only' : 'write_failed' };
    }
    await mediaStore.deleteOrphanMedia();
    return { errorCode: null };
  }

  /** Resolves `{ errorCode }`, which is null once the phrase is stored. */
  async function savePhrase(draft) {
    const { customPhrases } = documentStore.getState().document;
    if (draft.id === null && isPhraseLimitReached(customPhrases)) {
      return { errorCode: 'phrase_limit_reached' };
    }
    const errorCode = validateDraftText(draft, customPhrases);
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

  // The editor can close during a save, whose result decides if the file is kept.
  async function releaseMedia(fileName) {
    await Promise.allSettled([lastCommit]);
    await mediaStore.releaseFile(fileName);
  }

  return {
    savePhrase,
    deletePhrase,
    importPhoto: importer.importPhoto,
    importRecording: importer.importRecording,
    releaseMedia,
    getMediaUri: mediaStore.getMediaUri,
    deleteOrphanMedia: mediaStore.deleteOrphanMedia,
  };
}
