import { listPhraseMedia } from '../../domain/phraseMedia';
import {
  createMediaFileName,
  getMediaPath,
  MEDIA_DIRECTORY,
} from './mediaPaths';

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

  /** Ends a draft's use of a staged file, and deletes it unless it was saved. */
  async function releaseFile(fileName) {
    const wasStaged = stagedFileNames.delete(fileName);
    const { customPhrases } = documentStore.getState().document;
    const isSaved = customPhrases
      .flatMap(listPhraseMedia)
      .some(media => media.fileName === fileName);
    if (wasStaged && !isSaved) {
      await deleteFiles([fileName]);
    }
  }

  async function stageFile(sourceUri, extension) {
    const fileName = createMediaFileName(extension);
    stagedFileNames.add(fileName);
    try {
      await files.importFile(sourceUri, getMediaPath(fileName));
      return fileName;
    } catch (error) {
      await releaseFile(fileName);
      throw error;
    }
  }

  async function deleteOrphanMedia() {
    const fileNames = await files.listFiles(MEDIA_DIRECTORY).catch(() => []);
    const referencedFileNames = documentStore.listReferencedMedia();
    if (referencedFileNames === null) {
      return;
    }
    const usedFileNames = new Set([...referencedFileNames, ...stagedFileNames]);
    await deleteFiles(fileNames.filter(name => !usedFileNames.has(name)));
  }

  return { getMediaUri, stageFile, releaseFile, deleteOrphanMedia };
}
