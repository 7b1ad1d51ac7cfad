import { DOCUMENT_VERSION } from '../../domain/documentSchema';
import { resolveStoredState } from '../../domain/recovery';

export const DOCUMENT_KEY = 'nabra.data';
const LATEST_SNAPSHOT_PATH = 'snapshot.json';
const RECOVERABLE_SNAPSHOT_PATH = 'recoverable.json';

function serializeSnapshot({ settings, customPhrases }) {
  return JSON.stringify({ version: DOCUMENT_VERSION, settings, customPhrases });
}

/**
 * Reads and writes the document and its two snapshot files, in an order that
 * is safe to interrupt. The caller runs one operation at a time.
 */
export function createDocumentPersistence({ storage, files }) {
  // What is known to be on disk, so that nothing is written twice.
  let persistedState = {};

  async function readSnapshotTexts() {
    const [latest, recoverable] = await Promise.all([
      files.readText(LATEST_SNAPSHOT_PATH),
      files.readText(RECOVERABLE_SNAPSHOT_PATH),
    ]);
    return { latest, recoverable };
  }

  async function read() {
    const [documentText, snapshotTexts] = await Promise.all([
      storage.getItem(DOCUMENT_KEY),
      readSnapshotTexts().catch(() => null),
    ]);
    const state = resolveStoredState(documentText, snapshotTexts);
    persistedState = {
      hasDocument: documentText !== null,
      snapshotText: snapshotTexts?.latest,
    };
    if (state.notice === null) {
      persistedState.document = state.document;
      persistedState.recoverableSnapshot = state.recoverableSnapshot;
    }
    return { ...state, hasReadSnapshots: snapshotTexts !== null };
  }

  async function writeLatestSnapshot({ settings, customPhrases }) {
    if (
      settings === persistedState.settings &&
      customPhrases === persistedState.customPhrases
    ) {
      return;
    }
    const snapshotText = serializeSnapshot({ settings, customPhrases });
    if (snapshotText !== persistedState.snapshotText) {
      await files.writeText(LATEST_SNAPSHOT_PATH, snapshotText);
    }
    Object.assign(persistedState, { settings, customPhrases, snapshotText });
  }

  async function writeRecoverableSnapshot(snapshot) {
    if (snapshot !== null && snapshot !== persistedState.recoverableSnapshot) {
      const text = serializeSnapshot(snapshot);
      await files.writeText(RECOVERABLE_SNAPSHOT_PATH, text);
      persistedState.recoverableSnapshot = snapshot;
    }
  }

  async function write({ document, recoverableSnapshot }) {
    // First, because the next two writes remove the evidence of a loss.
    await writeRecoverableSnapshot(recoverableSnapshot);
    if (document !== persistedState.document) {
      await storage.setItem(DOCUMENT_KEY, JSON.stringify(document));
      Object.assign(persistedState, { document, hasDocument: true });
    }
    if (persistedState.hasDocument) {
      // The document is safe, and the next write tries the snapshot again.
      await writeLatestSnapshot(document).catch(() => {});
    }
  }

  function deleteRecoverableSnapshot() {
    return files.deleteFile(RECOVERABLE_SNAPSHOT_PATH);
  }

  // The document goes last: a snapshot without it would be reported as a loss.
  async function deleteAll() {
    persistedState = {};
    await files.deleteFile(LATEST_SNAPSHOT_PATH);
    await deleteRecoverableSnapshot();
    await storage.removeItem(DOCUMENT_KEY);
  }

  return { read, write, deleteRecoverableSnapshot, deleteAll };
}
