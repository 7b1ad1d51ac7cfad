import { Directory, File, Paths } from 'expo-file-system';

import { files } from './files';

function addCachedFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteAll();
  await files.clearCache();
});

test('reads an absent file as null', async () => {
  expect(await files.readText('absent.json')).toBeNull();
  expect(await files.getByteCount('absent.json')).toBeNull();
});

test('lists an absent directory as empty', async () => {
  expect(await files.listFiles('media')).toEqual([]);
});

test('ignores the deletion of an absent file', async () => {
  await expect(files.deleteFile('absent.json')).resolves.toBeUndefined();
});

test('replaces a text without leaving a temporary file', async () => {
  await files.writeText('texts/a.json', 'قديم');
  await files.writeText('texts/a.json', 'جديد');

  expect(await files.readText('texts/a.json')).toBe('جديد');
  expect(await files.listFiles('texts')).toEqual(['a.json']);
});

test('keeps the previous text when a write fails halfway', async () => {
  await files.writeText('a.json', 'previous');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    write.call(this, text.slice(0, 2));
    throw new Error('ENOSPC');
  });

  await expect(files.writeText('a.json', 'next')).rejects.toThrow('ENOSPC');

  expect(await files.readText('a.json')).toBe('previous');
});

test('imports a picked file into a directory that does not exist yet', async () => {
  const { uri } = addCachedFile('DocumentPicker/memo.m4a', 'audio');

  await files.importFile(uri, 'media/a.m4a');

  expect(await files.getByteCount('media/a.m4a')).toBe(5);
});

test('reads a range that runs past the end of a file', async () => {
  await files.writeBytes('media/a.bin', Uint8Array.of(1, 2, 3));

  const bytes = await files.readUriRange(files.getUri('media/a.bin'), 1, 10);

  expect(bytes).toEqual(Uint8Array.of(2, 3));
});

test('appends chunks to a cache file in order', async () => {
  const uri = await files.writeCacheFile('a.bin', async appendBytes => {
    appendBytes(Uint8Array.of(1, 2));
    appendBytes(Uint8Array.of(3));
  });

  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('deletes a cache file whose content could not be finished', async () => {
  const writeContent = () => Promise.reject(new Error('ENOSPC'));

  await expect(files.writeCacheFile('a.bin', writeContent)).rejects.toThrow();

  expect(new Directory(Paths.cache, 'Export').list()).toEqual([]);
});

test('clears picked files from the cache and leaves system files', async () => {
  const pickedFile = addCachedFile('ImagePicker/photo.jpg', 'photo');
  const systemFile = addCachedFile('WebView/index', 'index');

  await files.clearCache();

  expect(pickedFile.exists).toBe(false);
  expect(systemFile.exists).toBe(true);
});

test('empties the private directory without deleting it', async () => {
  await files.writeText('snapshot.json', '{}');
  await files.writeText('media/a.jpg', 'photo');

  await files.deleteAll();

  const directory = new Directory(Paths.document, 'nabra');
  expect(directory.exists).toBe(true);
  expect(directory.list()).toEqual([]);
});
