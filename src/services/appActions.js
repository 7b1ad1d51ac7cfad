import { nanoid } from 'nanoid';
import {
  clearLog,
  deleteLogEntry,
  recordMessage,
  restoreLogEntry,
} from '../domain/usageLog';

// A clip starts from a callback once it has loaded. Serialising a full log
// before that callback would hold up the sound.
export const MESSAGE_WRITE_DELAY_MS = 250;

export function createAppActions({ documentStore, temporaryFiles }) {
  const { update } = documentStore;

  // A cached report or backup may quote the deleted entries.
  function deleteFromLog(updater) {
    update(updater);
    temporaryFiles.deleteAll();
  }

  return {
    recordMessage(message) {
      const spokenAt = new Date().toISOString();
      update(
        document =>
          recordMessage(document, message, { id: nanoid(), spokenAt }),
        { writeDelayMs: MESSAGE_WRITE_DELAY_MS },
      );
    },
    updateSettings(patch) {
      update(document => ({
        ...document,
        settings: { ...document.settings, ...patch },
      }));
    },
    deleteLogEntry: id =>
      deleteFromLog(document => deleteLogEntry(document, id)),
    restoreLogEntry: entry =>
      update(document => restoreLogEntry(document, entry)),
    clearLog: () => deleteFromLog(clearLog),
  };
}
