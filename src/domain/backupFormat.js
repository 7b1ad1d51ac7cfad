import { BackupError } from './backupError';
import { BYTES_PER_MEGABYTE, MAX_MEDIA_BYTES } from './limits';

// A backup is a header, the document as JSON, each media file in phrase order,
// and a CRC-32 of all of those. See docs/data-and-privacy.md.

const FORMAT_VERSION = 1;
// The first and last bytes keep other apps from treating the file as text.
const SIGNATURE = Array.from('\x89NABRA\n\0', text => text.charCodeAt(0));
const FIELD_OFFSETS = {
  version: 8,
  createdAtSeconds: 12,
  documentByteCount: 16,
  mediaByteCount: 20,
};
export const HEADER_BYTES = 24;
export const CHECKSUM_BYTES = 4;

// Android cannot read back a stored value of more than about 2 MB.
const MAX_DOCUMENT_BYTES = 1.5 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES =
  HEADER_BYTES + MAX_DOCUMENT_BYTES + MAX_MEDIA_BYTES + CHECKSUM_BYTES;

function assertWithinLimits({ documentByteCount, mediaByteCount }) {
  if (
    documentByteCount > MAX_DOCUMENT_BYTES ||
    mediaByteCount > MAX_MEDIA_BYTES
  ) {
    throw new BackupError('too_large');
  }
}

function readUint32(bytes, offset) {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

function encodeUint32(value) {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export const encodeChecksum = encodeUint32;
export const parseChecksum = bytes => readUint32(bytes, 0);

/** Applies the limits of parseHeader, so that every export can be imported. */
export function encodeHeader({ createdAt, documentByteCount, mediaByteCount }) {
  const fields = {
    version: FORMAT_VERSION,
    createdAtSeconds: Math.floor(createdAt.getTime() / 1000),
    documentByteCount,
    mediaByteCount,
  };
  assertWithinLimits(fields);
  const bytes = new Uint8Array(HEADER_BYTES);
  bytes.set(SIGNATURE);
  for (const [name, offset] of Object.entries(FIELD_OFFSETS)) {
    bytes.set(encodeUint32(fields[name]), offset);
  }
  return bytes;
}

/** Throws for a wrong, truncated, newer or oversized file. */
export function parseHeader(bytes, fileByteCount) {
  if (fileByteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large');
  }
  const signature = bytes.subarray(0, SIGNATURE.length);
  if (signature.some((byte, index) => byte !== SIGNATURE[index])) {
    throw new BackupError('not_backup');
  }
  if (bytes.length < HEADER_BYTES) {
    throw new BackupError('truncated');
  }
  const readField = name => readUint32(bytes, FIELD_OFFSETS[name]);
  if (readField('version') > FORMAT_VERSION) {
    throw new BackupError('newer_version');
  }

  const documentByteCount = readField('documentByteCount');
  const mediaByteCount = readField('mediaByteCount');
  const expectedByteCount =
    HEADER_BYTES + documentByteCount + mediaByteCount + CHECKSUM_BYTES;
  if (fileByteCount !== expectedByteCount) {
    const isTruncated = fileByteCount < expectedByteCount;
    throw new BackupError(
      isTruncated ? 'truncated' : 'damaged',
      `Expected fileByteCount ${expectedByteCount}, got ${fileByteCount}.`,
    );
  }
  assertWithinLimits({ documentByteCount, mediaByteCount });
  const createdAt = new Date(readField('createdAtSeconds') * 1000);
  return { createdAt, documentByteCount, mediaByteCount };
}

export function formatBackupFileName(date) {
  const localDate = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return `nabra-backup-${localDate}.nabra`;
}
