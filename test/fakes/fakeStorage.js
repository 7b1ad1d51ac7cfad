import { DOCUMENT_KEY } from '../../src/services/document/documentPersistence';

export function createFakeStorage(initialText = null) {
  const items = new Map([[DOCUMENT_KEY, initialText]]);
  let resumed = null;

  const storage = {
    writeCount: 0,
    shouldFailReads: false,
    shouldFailWrites: false,

    async getItem(key) {
      await resumed;
      if (storage.shouldFailReads) {
        throw new Error(`Cannot read key "${key}".`);
      }
      return items.get(key) ?? null;
    },

    async setItem(key, text) {
      storage.writeCount += 1;
      await resumed;
      if (storage.shouldFailWrites) {
        throw new Error(`Cannot write key "${key}".`);
      }
      items.set(key, text);
    },

    removeItem: key => storage.setItem(key, null),

    /** Keeps every call pending until the returned function is called. */
    pause() {
      let resume;
      resumed = new Promise(resolve => {
        resume = resolve;
      });
      return resume;
    },

    getStoredText: () => items.get(DOCUMENT_KEY),
    setStoredText: text => items.set(DOCUMENT_KEY, text),
    getStoredDocument: () => JSON.parse(storage.getStoredText()),
  };
  return storage;
}
