import { BackupError } from '../domain/backupFormat';
import { applyBackup, applySnapshot } from '../domain/restore';
import { clearLog } from '../domain/usageLog';
import { extractMedia, readBackupFile } from './backupReader';
import { writeBackupFile } from './backupWriter';

const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Resolves the result code of `operation`, or the code of its failure. */
async function resolveResultCode(operation, failureCode, signal) {
  try {
    return await operation;
  } catch (error) {
    if (signal?.aborted) {
      return 'cancelled';
    }
    return error instanceof BackupError ? error.code : failureCode;
  }
}

/**
 * Operations on all of the carer's data. None rejects: each resolves a result
 * code. A `task` is `{ signal, onProgress({ stage, fraction }) }`.
 */
export function createBackup({
  captionStore,
  documentStore,
  files,
  phraseLibrary,
  pickers,
  sharing,
  spellingStore,
}) {
  // The next launch clears the cache again, so these failures are not reported.
  const deleteCachedFile = uri => files.deleteUri(uri).catch(() => {});
  const deleteTemporaryFiles = () => files.clearCache().catch(() => {});

  async function exportBackup({ includesLog, ...task }) {
    const { document } = documentStore.getState();
    const { uri, fileName, hasMissingMedia } = await writeBackupFile(
      files,
      includesLog ? document : clearLog(document),
      task,
    );
    try {
      task.onProgress({ stage: 'sharing', fraction: 1 });
      await sharing.shareFile({ uri, fileName, mimeType: BACKUP_MIME_TYPE });
    } finally {
      await deleteCachedFile(uri);
    }
    return hasMissingMedia ? 'exported_with_missing_media' : 'exported';
  }

  // The single document write decides a restore. Afterwards the orphans are the
  // replaced media if it succeeded, and the new media if it did not.
  async function restoreDocument(prepareUpdater) {
    try {
      await documentStore.commit(await prepareUpdater());
      documentStore.dismissNotice();
    } finally {
      await phraseLibrary.deleteOrphanMedia();
    }
  }

  /** `confirmRestore({ createdAt, document })` resolves the carer's answer. */
  async function importBackup({ confirmRestore, ...task }) {
    const file = await pickers.pickBackup();
    if (file === null) {
      return 'cancelled';
    }
    try {
      const backupFile = await readBackupFile(files, file, task);
      if (!(await confirmRestore(backupFile))) {
        return 'cancelled';
      }
      const restoration = restoreBackup(backupFile, task);
      return await resolveResultCode(
        restoration,
        'restore_failed',
        task.signal,
      );
    } finally {
      await deleteCachedFile(file.uri);
    }
  }

  async function restoreBackup(backupFile, task) {
    await restoreDocument(async () => {
      const backupDocument = await extractMedia(files, backupFile, task);
      return document => applyBackup(document, backupDocument);
    });
    return 'restored';
  }

  async function restoreSnapshot() {
    const { recoverableSnapshot } = documentStore.getState();
    const updater = document => applySnapshot(document, recoverableSnapshot);
    await restoreDocument(() => updater);
    // If this fails the offer stays, and restoring twice adds nothing.
    await documentStore.discardSnapshot().catch(() => {});
    return 'restored';
  }

  async function discardSnapshot() {
    await documentStore.discardSnapshot();
    await phraseLibrary.deleteOrphanMedia();
    return 'discarded';
  }

  async function eraseEverything() {
    await documentStore.erase();
    spellingStore.clearAll();
    captionStore.clear();
    await Promise.all([files.deleteAll(), files.clearCache()]);
    return 'erased';
  }

  return {
    exportBackup: options =>
      resolveResultCode(exportBackup(options), 'export_failed', options.signal),
    importBackup: options =>
      resolveResultCode(importBackup(options), 'unreadable', options.signal),
    restoreSnapshot: () =>
      resolveResultCode(restoreSnapshot(), 'restore_failed'),
    discardSnapshot: () =>
      resolveResultCode(discardSnapshot(), 'discard_failed'),
    eraseEverything: () => resolveResultCode(eraseEverything(), 'erase_failed'),
    deleteTemporaryFiles,
  };
}
