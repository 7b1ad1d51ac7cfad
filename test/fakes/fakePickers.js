/** A picker is cancelled unless the test has queued a result for it. */
export function createFakePickers() {
  const resultQueue = [];

  async function pickFile() {
    const result = resultQueue.shift() ?? null;
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    pickPhoto: pickFile,
    pickAudio: pickFile,
    pickBackup: pickFile,
    /** `file` is `{ uri, name, byteCount }`, or a promise to keep it open. */
    selectNext(file) {
      resultQueue.push(file);
    },
    failNext() {
      resultQueue.push(new Error('The picked file could not be read'));
    },
  };
}
