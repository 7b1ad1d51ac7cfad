/** A picker is cancelled unless the test has queued a result for it. */
export function createFakePickers() {
  const calls = [];
  const resultQueue = [];

  function createPicker(name) {
    return async () => {
      calls.push(name);
      const result = resultQueue.shift() ?? null;
      if (result instanceof Error) {
        throw result;
      }
      return result;
    };
  }

  return {
    pickPhoto: createPicker('pickPhoto'),
    pickAudio: createPicker('pickAudio'),
    pickBackup: createPicker('pickBackup'),
    calls,
    /** `file` is `{ uri, name, byteCount }`, or a promise to keep it open. */
    selectNext(file) {
      resultQueue.push(file);
    },
    failNext() {
      resultQueue.push(new Error('The picked file could not be read'));
    },
  };
}
