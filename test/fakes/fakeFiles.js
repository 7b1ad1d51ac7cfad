const ROOT_URI = 'file:///documents/nabra/';
const CACHE_URI = 'file:///cache/';

/** An in-memory file system. Inject a failure with `jest.spyOn`. */
export function createFakeFiles() {
  const contents = new Map();
  const getUri = path => ROOT_URI + path;

  function read(uri) {
    if (!contents.has(uri)) {
      throw new Error(`No file exists at uri "${uri}".`);
    }
    return contents.get(uri);
  }

  function write(uri, content) {
    contents.set(uri, new Uint8Array(Buffer.from(content)));
  }

  function listNames(prefix) {
    return [...contents.keys()]
      .filter(uri => uri.startsWith(prefix))
      .map(uri => uri.slice(prefix.length))
      .sort();
  }

  function deleteDirectory(prefix) {
    listNames(prefix).forEach(name => contents.delete(prefix + name));
  }

  /** Stores text or bytes as a picker would, and returns the picker's result. */
  function addCachedFile(name, content) {
    const uri = CACHE_URI + name;
    write(uri, content);
    return { uri, name, byteCount: read(uri).length };
  }

  return {
    getUri,
    getByteCount: async path => contents.get(getUri(path))?.length ?? null,
    readText: async path =>
      contents.has(getUri(path))
        ? Buffer.from(read(getUri(path))).toString()
        : null,
    writeText: async (path, text) => write(getUri(path), text),
    writeBytes: async (path, bytes) => write(getUri(path), bytes),
    importFile: async (uri, path) => write(getUri(path), read(uri)),
    deleteFile: async path => contents.delete(getUri(path)),
    listFiles: async directory => listNames(getUri(`${directory}/`)),
    readUriRange: async (uri, offset, byteCount) =>
      read(uri).slice(offset, offset + byteCount),
    async writeCacheFile(fileName, writeContent) {
      const chunks = [];
      await writeContent(bytes => chunks.push(Buffer.from(bytes)));
      return addCachedFile(fileName, Buffer.concat(chunks)).uri;
    },
    deleteUri: async uri => contents.delete(uri),
    clearCache: async () => deleteDirectory(CACHE_URI),
    deleteAll: async () => deleteDirectory(ROOT_URI),

    addCachedFile,
    listCachedNames: () => listNames(CACHE_URI),
    listPaths: () => listNames(ROOT_URI),
  };
}
