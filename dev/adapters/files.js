import { openBlobDatabase } from './blobDatabase';

let lastFetch = {};

// A fetch copies the whole blob, and a backup is read in hundreds of ranges.
function fetchBlob(uri) {
  if (lastFetch.uri !== uri) {
    lastFetch = { uri, blob: fetch(uri).then(response => response.blob()) };
  }
  return lastFetch.blob;
}

async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Keeps files in IndexedDB. A URI is an object URL, and so is a cached file. */
export async function createFiles() {
  const database = await openBlobDatabase();
  const entries = new Map();

  function removeEntry(path) {
    URL.revokeObjectURL(entries.get(path)?.uri);
    entries.delete(path);
  }

  function addEntry({ path, blob }) {
    removeEntry(path);
    entries.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path, blob) {
    await database.put({ path, blob });
    addEntry({ path, blob });
  }

  async function deleteFile(path) {
    await database.delete(path);
    removeEntry(path);
  }

  (await database.getAll()).forEach(addEntry);

  return {
    // As on a phone, a missing file has a URI that fails to load.
    getUri: path => entries.get(path)?.uri ?? 'data:,',
    getByteCount: async path => entries.get(path)?.blob.size ?? null,
    readText: async path => entries.get(path)?.blob.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    importFile: async (uri, path) => writeBlob(path, await fetchBlob(uri)),
    deleteFile,
    listFiles: async directory =>
      [...entries.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    readUriRange: async (uri, offset, byteCount) =>
      readBlobBytes((await fetchBlob(uri)).slice(offset, offset + byteCount)),
    async writeCacheFile(fileName, writeContent) {
      const parts = [];
      await writeContent(bytes => parts.push(new Blob([bytes])));
      return URL.createObjectURL(new File(parts, fileName));
    },
    deleteUri: async uri => URL.revokeObjectURL(uri),
    // Object URLs end with the page, so no cached file is ever left on disk.
    clearCache: async () => {},
    async deleteAll() {
      await Promise.all([...entries.keys()].map(deleteFile));
    },
  };
}
