// The next launch clears the cache again.
function ignoreDeletionError() {}

/** Deletes picked, exported and shared copies from the cache. A failed deletion never rejects. */
export function createTemporaryFiles({ files, sharing }) {
  function deleteFile(uri) {
    return files.deleteUri(uri).catch(ignoreDeletionError);
  }

  function deleteAll() {
    return files.clearCache().catch(ignoreDeletionError);
  }

  /** `file` is `{ uri, fileName, mimeType }`. Rejects if sharing fails. */
  async function shareAndDeleteFile(file) {
    try {
      await sharing.shareFile(file);
    } finally {
      // The receiving app reads the sharing adapter's own copy.
      await deleteFile(file.uri);
    }
  }

  return { deleteFile, deleteAll, shareAndDeleteFile };
}
