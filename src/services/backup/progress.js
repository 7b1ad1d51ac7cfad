/** One unit of work: an interpreter checksums it in a frame or two. */
export const CHUNK_BYTES = 256 * 1024;

const MAX_BLOCKING_MS = 32;
// Each report renders the screen, which can cost more than a unit of work.
const REPORT_INTERVAL_MS = 200;

export function throwIfAborted(signal, stage) {
  if (signal.aborted) {
    throw new Error(`The signal was aborted during stage "${stage}".`);
  }
}

/**
 * Returns `reportProgress(byteCount)`, to await after each unit of work. It lets
 * the screen draw and take touches, and it rejects once `signal` is aborted.
 */
export function startProgress(stage, totalByteCount, { onProgress, signal }) {
  let doneByteCount = 0;
  let lastYieldMs = Date.now();
  let lastReportMs = Date.now();
  onProgress({ stage, fraction: 0 });

  return async function reportProgress(byteCount) {
    doneByteCount += byteCount;
    if (Date.now() - lastReportMs >= REPORT_INTERVAL_MS) {
      onProgress({ stage, fraction: doneByteCount / totalByteCount });
      lastReportMs = Date.now();
    }
    if (Date.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    throwIfAborted(signal, stage);
  };
}
