/**
 * Settles like `promise`, but rejects after `timeoutMs` or when `signal`
 * aborts. Both audio libraries can drop a callback, so every wait is bounded.
 */
export function waitWithTimeout(promise, { timeoutMs, signal }) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', () =>
      reject(new Error('The request was aborted')),
    );
    promise.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
