import { getErrorCode } from '../../domain/backupError';
import { applyBackup } from '../../domain/restore';
import { clearLog } from '../../domain/usageLog';
import { restoreDocument } from '../document/restoreDocument';
import { extractMedia } from './extractMedia';
import { readBackupFile } from './readBackupFile';
import { writeBackupFile } from './writeBackupFile';

const BACKUP_MIME_TYPE = 'application/octet-stream';

function getFailureCode(error, defaultCode, { signal }) {
  return signal.aborted ? 'cancelled' : getErrorCode(error, defaultCode);
}

/**
 * Exports and restores backup files. No operation rejects. A `task` is
 * `{ signal, onProgress({ stage, fraction }) }`.
 */
export function createBackup({
  documentStore,
  files,
  phraseLibrary,
  pickers,
  temporaryFiles,
}) {
  /** Resolves a result code. */
  async function exportBackup({ includesLog, ...task }) {
    const { document } = documentStore.getState();
    try {
      const { uri, fileName, hasMissingMedia } = await writeBackupFile(
        files,
        includesLog ? document : clearLog(document),
        task,
      );
      task.onProgress({ stage: 'sharing', fraction: 1 });
      await temporaryFiles.shareAndDeleteFile({
        uri,
        fileName,
        mimeType: BACKUP_MIME_TYPE,
      });
      return hasMissingMedia ? 'exported_with_missing_media' : 'exported';
    } catch (error) {
      return getFailureCode(error, 'export_failed', task);
    }
  }

  /** Deletes the picker's copy of a backup. */
  function releaseBackup({ uri }) {
    return temporaryFiles.deleteFile(uri);
  }

  /**
   * Resolves `{ resultCode }`, or `{ backupFile }` for a verified file, which
   * the caller passes to restoreBackup or releaseBackup.
   */
  async function pickBackup(task) {
    let file = null;
    try {
      file = await pickers.pickBackup();
      return file === null
        ? { resultCode: 'cancelled' }
        : { backupFile: await readBackupFile(files, file, task) };
    } catch (error) {
      if (file !== null) {
        await releaseBackup(file);
      }
      return { resultCode: getFailureCode(error, 'unreadable', task) };
    }
  }

  /** Resolves a result code, and releases `backupFile` whatever the result. */
  async function restoreBackup(backupFile, task) {
    try {
      const backupDocument = await extractMedia(files, backupFile, task);
      await restoreDocument({ documentStore, phraseLibrary }, document =>
        applyBackup(document, backupDocument),
      );
      return 'restored';
    } catch (error) {
      // Nothing refers to the media that was already extracted.
      await phraseLibrary.deleteOrphanMedia();
      return getFailureCode(error, 'restore_failed', task);
    } finally {
      await releaseBackup(backupFile);
    }
  }

  return { exportBackup, pickBackup, restoreBackup, releaseBackup };
}
