import { getErrorCode } from '../domain/backupError';
import { applySnapshot } from '../domain/restore';
import { restoreDocument } from './document/restoreDocument';

/** Snapshot recovery and erasure. No operation rejects: each resolves a result code. */
export function createDataMaintenance({
  captionStore,
  documentStore,
  files,
  phraseLibrary,
  spellingStore,
}) {
  async function restoreSnapshot() {
    const { recoverableSnapshot } = documentStore.getState();
    try {
      await restoreDocument({ documentStore, phraseLibrary }, document =>
        applySnapshot(document, recoverableSnapshot),
      );
    } catch (error) {
      return getErrorCode(error, 'restore_failed');
    }
    // If this fails the offer stays, and restoring twice adds nothing.
    await discardSnapshot();
    return 'restored';
  }

  async function discardSnapshot() {
    try {
      await documentStore.discardSnapshot();
      await phraseLibrary.deleteOrphanMedia();
      return 'discarded';
    } catch {
      return 'discard_failed';
    }
  }

  async function eraseEverything() {
    try {
      await documentStore.erase();
      spellingStore.clearAll();
      captionStore.clear();
      await Promise.all([files.deleteAll(), files.clearCache()]);
      return 'erased';
    } catch {
      return 'erase_failed';
    }
  }

  return { restoreSnapshot, discardSnapshot, eraseEverything };
}
