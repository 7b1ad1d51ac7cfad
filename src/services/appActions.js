import { nanoid } from 'nanoid';
import { clearLog, deleteLogEntry, recordMessage } from '../domain/usageLog';

export function createAppActions({ documentStore }) {
  const { update } = documentStore;

  return {
    recordMessage(message) {
      const spokenAt = new Date().toISOString();
      update(document =>
        recordMessage(document, message, { id: nanoid(), spokenAt }),
      );
    },
    updateSettings(patch) {
      update(document => ({
        ...document,
        settings: { ...document.settings, ...patch },
      }));
    },
    deleteLogEntry: id => update(document => deleteLogEntry(document, id)),
    clearLog: () => update(clearLog),
  };
}
