// The next launch clears the cache again.
function ignoreDeletionError() {}

/** Deletes picked, exported and shared copies from the cache. Never rejects. */
export function createTemporaryFiles({ files }) {
  return {
    deleteFile: uri => files.deleteUri(uri).catch(ignoreDeletionError),
    deleteAll: () => files.clearCache().catch(ignoreDeletionError),
  };
}
