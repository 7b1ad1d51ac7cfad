import { Directory, File, FileMode, Paths } from 'expo-file-system';

const ROOT_DIRECTORY_NAME = 'nabra';
const EXPORT_DIRECTORY_NAME = 'Export';
export const SHARING_DIRECTORY_NAME = 'Sharing';

// The rest of the cache belongs to the system and holds no user data.
const CACHE_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  EXPORT_DIRECTORY_NAME,
  SHARING_DIRECTORY_NAME,
];

function getFile(path) {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function listEntries(...pathSegments) {
  const directory = new Directory(
    Paths.document,
    ROOT_DIRECTORY_NAME,
    ...pathSegments,
  );
  return directory.exists ? directory.list() : [];
}

export function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** A `path` is relative to the app's private directory; a `uri` is absolute. */
export const files = {
  getUri: path => getFile(path).uri,

  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  // File.write truncates first, so a failure would destroy the previous text.
  async writeText(path, text) {
    const temporaryPath = `${path}.tmp`;
    const temporaryFile = getFile(temporaryPath);
    createParentDirectory(temporaryFile);
    try {
      temporaryFile.write(text);
      await temporaryFile.move(getFile(path), { overwrite: true });
    } finally {
      deleteIfPresent(getFile(temporaryPath));
    }
  },

  async writeBytes(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },

  async importFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).copy(file);
  },

  deleteFile: async path => deleteIfPresent(getFile(path)),

  listFiles: async directory => listEntries(directory).map(file => file.name),

  /** Resolves fewer than `byteCount` bytes if the file ends first. */
  async readUriRange(uri, offset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  /** Resolves the URI of a file filled by `writeContent(appendBytes)`. */
  async writeCacheFile(fileName, writeContent) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent(bytes => handle.writeBytes(bytes));
    } catch (error) {
      handle.close();
      deleteIfPresent(file);
      throw error;
    }
    handle.close();
    return file.uri;
  },

  deleteUri: async uri => deleteIfPresent(new File(uri)),

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },

  // The directory itself stays: on iOS it carries the exclusion from backups.
  deleteAll: async () => listEntries().forEach(deleteIfPresent),
};
