import {
  BackupError,
  CHECKSUM_BYTES,
  HEADER_BYTES,
  parseChecksum,
  parseHeader,
} from '../domain/backupFormat';
import { parseDocument } from '../domain/documentSchema';
import {
  countMediaBytes,
  listPhraseMedia,
  parseExtension,
} from '../domain/phraseMedia';
import { replaceMedia } from '../domain/restore';
import { CHUNK_BYTES, createChecksum } from './backupChecksum';
import { startProgress } from './backupProgress';
import { createMediaFileName, getMediaPath } from './mediaPaths';

async function verifyChecksum(files, { uri, byteCount }, task) {
  const contentByteCount = byteCount - CHECKSUM_BYTES;
  const advance = startProgress('verifying', contentByteCount, task);
  const checksum = createChecksum();
  for (let offset = 0; offset < contentByteCount; offset += CHUNK_BYTES) {
    const chunkByteCount = Math.min(CHUNK_BYTES, contentByteCount - offset);
    checksum.update(await files.readUriRange(uri, offset, chunkByteCount));
    await advance(chunkByteCount);
  }
  const expectedChecksum = parseChecksum(
    await files.readUriRange(uri, contentByteCount, CHECKSUM_BYTES),
  );
  if (checksum.digest() !== expectedChecksum) {
    throw new BackupError('damaged');
  }
}

/** Validates every byte of the picked `file`, and writes nothing. */
export async function readBackupFile(files, file, task) {
  const { uri } = file;
  const { createdAt, documentByteCount, mediaByteCount } = parseHeader(
    await files.readUriRange(uri, 0, HEADER_BYTES),
    file.byteCount,
  );
  await verifyChecksum(files, file, task);

  const { status, document } = parseDocument(
    new TextDecoder().decode(
      await files.readUriRange(uri, HEADER_BYTES, documentByteCount),
    ),
  );
  if (status === 'newer_version') {
    throw new BackupError('newer_version');
  }
  if (
    status !== 'valid' ||
    countMediaBytes(document.customPhrases) !== mediaByteCount
  ) {
    throw new BackupError('damaged');
  }
  const mediaOffset = HEADER_BYTES + documentByteCount;
  return { uri, createdAt, document, mediaOffset };
}

/**
 * Copies the media out of a result of readBackupFile, and returns the document
 * that refers to the copies. Their names are new, so no present file is
 * overwritten and no name from the backup becomes a path.
 */
export async function extractMedia(files, backupFile, task) {
  const { uri, document, mediaOffset } = backupFile;
  const totalByteCount = countMediaBytes(document.customPhrases);
  const advance = startProgress('restoring', totalByteCount, task);
  const replacements = new Map();
  let offset = mediaOffset;
  for (const media of document.customPhrases.flatMap(listPhraseMedia)) {
    const fileName = createMediaFileName(parseExtension(media.fileName));
    const bytes = await files.readUriRange(uri, offset, media.byteCount);
    await files.writeBytes(getMediaPath(fileName), bytes);
    replacements.set(media, { ...media, fileName });
    offset += media.byteCount;
    await advance(media.byteCount);
  }
  return replaceMedia(document, replacements);
}
