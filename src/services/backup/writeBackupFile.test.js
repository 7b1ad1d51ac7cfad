import { crc32 } from 'zlib';

import fullFixture from '../../../test/fixtures/documentV1Full.json';
import {
  createDocument,
  createLogEntry,
  createRecordedPhrase,
  createRows,
} from '../../../test/fixtures/documents';
import {
  createTask,
  exportBytes,
  getState,
  importBytes,
  launchServices,
  launchWithDocument,
  readMedia,
} from '../../../test/support/dataServices';
import {
  MAX_CUSTOM_PHRASE_COUNT,
  MAX_LOG_ENTRY_COUNT,
  MAX_MEDIA_BYTES,
  MAX_TEXT_LENGTH,
} from '../../domain/limits';
import { CHUNK_BYTES } from './progress';

let source;

beforeEach(async () => {
  source = await launchWithDocument(fullFixture);
});
afterEach(() => jest.restoreAllMocks());

async function transferBackup(options) {
  const target = await launchServices();
  await importBytes(target, await exportBytes(source, options));
  return launchServices(target);
}

test('carries settings, phrases and usage counts to a new phone', async () => {
  const { settings, usageCounts, customPhrases } = fullFixture;

  expect(getState(await transferBackup()).document).toMatchObject({
    settings,
    usageCounts,
    customPhrases: [customPhrases[0], { textAr: customPhrases[1].textAr }],
  });
});

test('carries media of any length byte for byte', async () => {
  const customPhrases = [1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1].map(byteCount =>
    createRecordedPhrase(`${byteCount}`, byteCount),
  );
  source = await launchWithDocument(createDocument({ customPhrases }));

  expect(await readMedia(await transferBackup())).toEqual(
    await readMedia(source),
  );
});

test('leaves the text of the log out of the file unless it is asked for', async () => {
  const bytes = await exportBytes(source, { includesLog: false });

  expect(Buffer.from(bytes).toString()).not.toContain('شاي');
});

test('carries the log when it is asked for', async () => {
  const target = await transferBackup({ includesLog: true });

  expect(getState(target).document.log).toEqual(fullFixture.log);
});

test('imports an export that is at every limit', async () => {
  // JSON spends six bytes on a control character, the most of any character.
  const text = '\u0001'.repeat(MAX_TEXT_LENGTH);
  const byteCount = Math.floor(MAX_MEDIA_BYTES / MAX_CUSTOM_PHRASE_COUNT / 2);
  const customPhrases = createRows(MAX_CUSTOM_PHRASE_COUNT, id => ({
    ...createRecordedPhrase(id.padStart(21, '0'), byteCount),
    picture: {
      type: 'photo',
      fileName: `${id.padStart(20, '0')}.jpg`,
      byteCount,
    },
    textAr: text,
  }));
  const log = createRows(MAX_LOG_ENTRY_COUNT, id =>
    createLogEntry(id.padStart(21, '0'), { text }),
  );
  source = await launchWithDocument(createDocument({ customPhrases, log }));

  const bytes = await exportBytes(source, { includesLog: true });

  expect(await importBytes(await launchServices(), bytes)).toBe('restored');
});

test('keeps a phrase whose recording is missing', async () => {
  await source.files.deleteFile('media/voice0001.m4a');

  expect(
    getState(await transferBackup()).document.customPhrases[1],
  ).toMatchObject({ picture: { type: 'photo' }, recording: null });
});

test('says when media was missing', async () => {
  await source.files.deleteFile('media/voice0001.m4a');

  expect(await source.backup.exportBackup(createTask())).toBe(
    'exported_with_missing_media',
  );
});

test('carries a media file whose stored size is wrong', async () => {
  await source.files.writeText('media/photo0001.jpg', 'shorter');

  expect(await readMedia(await transferBackup())).toEqual(
    await readMedia(source),
  );
});

test('ends the file with the standard CRC-32 of its content', async () => {
  const bytes = Buffer.from(await exportBytes(source));

  expect(bytes.readUInt32BE(bytes.length - 4)).toBe(
    crc32(bytes.subarray(0, -4)),
  );
});

test('leaves no temporary file', async () => {
  await exportBytes(source);

  expect(source.files.listCachedNames()).toEqual([]);
});

test('reports a failed share and leaves no temporary file', async () => {
  jest.spyOn(source.sharing, 'shareFile').mockRejectedValue(new Error());

  expect(await source.backup.exportBackup(createTask())).toBe('export_failed');
  expect(source.files.listCachedNames()).toEqual([]);
});

test('shares nothing when it is cancelled', async () => {
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  expect(await source.backup.exportBackup(task)).toBe('cancelled');
  expect(source.sharing.sharedFiles).toEqual([]);
});
