import { createStore } from 'zustand/vanilla';

import { createDefaultDocument } from '../../domain/documentSchema';
import { listPhraseMedia } from '../../domain/phraseMedia';
import { createDocumentPersistence } from './documentPersistence';

export const READ_TIMEOUT_MS = 2000;
export const WRITE_TIMEOUT_MS = 10000;

function createInitialState() {
  return {
    isLoaded: false,
    // While true, changes stay in memory and stored data is never overwritten.
    isReadOnly: true,
    document: createDefaultDocument(),
    notice: null,
    recoverableSnapshot: null,
    hasReadSnapshots: false,
  };
}

/** Holds the document in memory and saves it after each change. */
export function createDocumentStore({ storage, files }) {
  const persistence = createDocumentPersistence({ storage, files });
  const { getState, getInitialState, setState, subscribe } =
    createStore(createInitialState);
  let lastOperation = Promise.resolve();
  let flushTimer = null;
  let isWriteFailing = false;
  let hasReportedWriteFailure = false;
  // Changes made while the read is pending, to replay on its result.
  let pendingUpdaters = null;

  function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  // Once per run of failures, so that a dismissed notice stays dismissed.
  function reportWriteFailure() {
    isWriteFailing = true;
    if (!hasReportedWriteFailure && getState().notice === null) {
      hasReportedWriteFailure = true;
      setState({ notice: 'write_failed' });
    }
  }

  function clearWriteFailure() {
    isWriteFailing = false;
    hasReportedWriteFailure = false;
    if (getState().notice === 'write_failed') {
      setState({ notice: null });
    }
  }

  function reportReadFailure() {
    setState({ isLoaded: true, notice: 'read_failed' });
  }

  // A write may have failed while the dismissed notice was showing.
  function dismissNotice() {
    setState({ notice: null });
    if (isWriteFailing) {
      reportWriteFailure();
    }
  }

  // A write past WRITE_TIMEOUT_MS is reported but still awaited: it cannot be
  // cancelled, and its result decides which media files are kept.
  async function writeState(state) {
    const timer = setTimeout(reportWriteFailure, WRITE_TIMEOUT_MS);
    try {
      await persistence.write(state);
    } finally {
      clearTimeout(timer);
    }
    clearWriteFailure();
  }

  async function writeLatestState() {
    if (getState().isReadOnly) {
      return false;
    }
    try {
      await writeState(getState());
      return true;
    } catch {
      reportWriteFailure();
      return false;
    }
  }

  /** Saves without delay. Resolves whether the document is stored. */
  function flush() {
    clearTimeout(flushTimer);
    return enqueue(writeLatestState);
  }

  // A timer runs after React has committed the frame of the tap.
  function scheduleFlush(delayMs = 0) {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flush, delayMs);
  }

  /** Applies the pure function `updater` now, and saves its result later. */
  function update(updater, { writeDelayMs } = {}) {
    setState({ document: updater(getState().document) });
    pendingUpdaters?.push(updater);
    scheduleFlush(writeDelayMs);
  }

  /** Saves the result of `updater`, then applies it. A rejection changes nothing. */
  function commit(updater) {
    return enqueue(async () => {
      const { document: base, isReadOnly, recoverableSnapshot } = getState();
      if (isReadOnly) {
        throw new Error('Cannot commit while isReadOnly is true.');
      }
      const document = updater(base);
      await writeState({ document, recoverableSnapshot });
      update(latest => (latest === base ? document : updater(latest)));
    });
  }

  function applyStoredState(storedState) {
    const document = pendingUpdaters.reduce(
      (result, updater) => updater(result),
      storedState.document,
    );
    pendingUpdaters = null;
    setState({ ...storedState, document, isLoaded: true });
    // Saving a reset or a repair keeps its notice from the next launch.
    scheduleFlush();
  }

  async function readStoredState() {
    pendingUpdaters = [];
    const storedState = await persistence.read().catch(() => null);
    if (storedState === null) {
      pendingUpdaters = null;
      reportReadFailure();
    } else {
      applyStoredState(storedState);
    }
  }

  /** Resolves within READ_TIMEOUT_MS. A slower read is applied when it ends. */
  function load() {
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        reportReadFailure();
        resolve();
      }, READ_TIMEOUT_MS);
      readStoredState().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  function discardSnapshot() {
    return enqueue(async () => {
      await persistence.deleteRecoverableSnapshot();
      setState({ recoverableSnapshot: null });
    });
  }

  /** Deletes the document and its snapshots, even ones that cannot be read. */
  function erase() {
    return enqueue(async () => {
      if (pendingUpdaters !== null) {
        throw new Error('Cannot erase while the document is being read.');
      }
      await persistence.deleteAll();
      clearWriteFailure();
      setState({
        ...createInitialState(),
        isLoaded: true,
        isReadOnly: false,
        hasReadSnapshots: true,
      });
    });
  }

  /** Returns the media file names that must be kept, or null if unknown. */
  function listReferencedMedia() {
    const { document, recoverableSnapshot, isReadOnly, hasReadSnapshots } =
      getState();
    if (isReadOnly || !hasReadSnapshots) {
      return null;
    }
    return document.customPhrases
      .concat(recoverableSnapshot?.customPhrases ?? [])
      .flatMap(listPhraseMedia)
      .map(media => media.fileName);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    load,
    update,
    commit,
    flush,
    dismissNotice,
    discardSnapshot,
    erase,
    listReferencedMedia,
  };
}
