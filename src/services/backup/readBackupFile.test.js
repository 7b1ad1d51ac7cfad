import { readFileSync } from 'fs';
import { crc32 } from 'zlib';

import fullFixture from '../../../test/fixtures/documentV1Full.json';
import {
  createCustomPhrase,
  createDocument,
  createRecordedPhrase,
} from '../../../test/fixtures/documents';
import {
  captureData,
  getState,
  importBytes,
  launchWithDocument,
  pickBytes,
  readMedia,
} from '../../../test/support/dataServices';
import {
  encodeChecksum,
  encodeHeader,
  HEADER_BYTES,
  MAX_BACKUP_BYTES,
} from '../../domain/backupFormat';

const BACKUP_BYTES = readFileSync('test/fixtures/backupV1.nabra');
const VERSION_BYTE_INDEX = 11;

function incrementByte(index) {
  const bytes = Uint8Array.from(BACKUP_BYTES);
  bytes[index] += 1;
  return bytes;
}

/** Wraps any document in a correct header and checksum, without media. */
function encodeBackup(sections) {
  const text = Buffer.from(JSON.stringify(createDocument(sections)));
  const header = encodeHeader({
    createdAt: new Date(),
    documentByteCount: text.length,
    mediaByteCount: 0,
  });
  const content = Buffer.concat([header, text]);
  return Buffer.concat([content, encodeChecksum(crc32(content))]);
}

let target;

beforeEach(async () => {
  const customPhrases = [createRecordedPhrase('current', 10)];
  target = await launchWithDocument(createDocument({ customPhrases }));
});

test('restores a version 1 backup that has lost its file extension', async () => {
  const { settings, usageCounts, log } = fullFixture;

  await importBytes(target, BACKUP_BYTES);

  expect(getState(target).document).toMatchObject({
    settings,
    usageCounts,
    log,
  });
  expect(await readMedia(target)).toEqual(
    await readMedia(await launchWithDocument(fullFixture)),
  );
});

test('gives restored media new names with the same extensions', async () => {
  await importBytes(target, BACKUP_BYTES);

  const { picture, recording } = getState(target).document.customPhrases[1];
  expect(picture.fileName).toMatch(/^[a-z0-9]{20}\.jpg$/);
  expect(recording.fileName).toMatch(/^[a-z0-9]{20}\.m4a$/);
});

const PATH_PICTURE = {
  type: 'photo',
  fileName: '../snapshot.json',
  byteCount: 0,
};

test.each([
  ['a PDF', 'not_backup', Buffer.from('%PDF-1.7'.repeat(10))],
  ['a JSON file', 'not_backup', Buffer.from('{}')],
  ['an empty file', 'truncated', Buffer.alloc(0)],
  ['half a header', 'truncated', BACKUP_BYTES.subarray(0, 12)],
  ['a file without its last byte', 'truncated', BACKUP_BYTES.subarray(0, -1)],
  ['a file with an extra byte', 'damaged', Buffer.from([...BACKUP_BYTES, 0])],
  ['a changed media byte', 'damaged', incrementByte(BACKUP_BYTES.length - 10)],
  ['a newer file format', 'newer_version', incrementByte(VERSION_BYTE_INDEX)],
  ['a newer document', 'newer_version', encodeBackup({ version: 2 })],
  ['an invalid row', 'damaged', encodeBackup({ log: [{}] })],
  ['a phrase without its media', 'damaged', encodeBackup(fullFixture)],
  [
    'a path as a media name',
    'damaged',
    encodeBackup({
      customPhrases: [createCustomPhrase('a', { picture: PATH_PICTURE })],
    }),
  ],
])('refuses %s as %s and changes nothing', async (_, resultCode, bytes) => {
  const dataBefore = captureData(target);

  expect(await importBytes(target, bytes)).toBe(resultCode);
  expect(captureData(target)).toEqual(dataBefore);
});

test('refuses an oversized file after reading only its header', async () => {
  const readUriRange = jest.spyOn(target.files, 'readUriRange');

  expect(await importBytes(target, Buffer.alloc(MAX_BACKUP_BYTES + 1))).toBe(
    'too_large',
  );
  expect(readUriRange.mock.calls).toEqual([
    [expect.any(String), 0, HEADER_BYTES],
  ]);
});

test('detects a change to any one byte before it asks the carer', async () => {
  for (const index of BACKUP_BYTES.keys()) {
    const result = await pickBytes(target, incrementByte(index));

    expect(result).toEqual({ resultCode: expect.any(String) });
  }
});
