import { customAlphabet } from 'nanoid';

import { listPhraseMedia } from '../domain/phraseMedia';

const MEDIA_DIRECTORY = 'media';
const createBaseName = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  20,
);

const getMediaPath = fileName => `${MEDIA_DIRECTORY}/${fileName}`;

/** Owns the media directory. A file is "staged" while only a draft uses it. */
export function createMediaStore({ documentStore, files }) {
  const stagedFileNames = new Set();

  function getMediaUri(fileName) {
    return files.getUri(getMediaPath(fileName));
  }

  // A file that cannot be deleted now is an orphan for the next clean-up.
  function deleteFiles(fileNames) {
    return Promise.allSettled(
      fileNames.map(fileName => files.deleteFile(getMediaPath(fileName))),
    );
  }

  /** Deletes those of `fileNames` that are staged and in no saved phrase. */
  async function releaseFiles(fileNames) {
    const savedFileNames = documentStore
      .getState()
      .document.customPhrases.flatMap(listPhraseMedia)
      .map(({ fileName }) => fileName);
    const released = fileNames.filter(name => stagedFileNames.has(name));
    released.forEach(name => stagedFileNames.delete(name));
    await deleteFiles(released.filter(name => !savedFileNames.includes(name)));
  }

  async function stageFile(sourceUri, extension) {
    const fileName = `${createBaseName()}.${extension}`;
    stagedFileNames.add(fileName);
    try {
      await files.importFile(sourceUri, getMediaPath(fileName));
      return fileName;
    } catch (error) {
      await releaseFiles([fileName]);
      throw error;
    }
  }

  async function deleteOrphanMedia() {
    const fileNames = await files.listFiles(MEDIA_DIRECTORY).catch(() => []);
    const referencedFileNames = await documentStore.listReferencedMedia();
    if (referencedFileNames === null) {
      return;
    }
    const usedFileNames = new Set([...referencedFileNames, ...stagedFileNames]);
    await deleteFiles(fileNames.filter(name => !usedFileNames.has(name)));
  }

  return { getMediaUri, stageFile, releaseFiles, deleteOrphanMedia };
}
