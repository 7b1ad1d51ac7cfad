import { BackupError } from '../../domain/backupError';
import {
  CHECKSUM_BYTES,
  HEADER_BYTES,
  parseChecksum,
  parseHeader,
} from '../../domain/backupFormat';
import { parseDocument } from '../../domain/documentSchema';
import { countMediaBytes } from '../../domain/phraseMedia';
import { createChecksum } from './checksum';
import { CHUNK_BYTES, startProgress, throwIfAborted } from './progress';

async function verifyChecksum(files, { uri, byteCount }, task) {
  const contentByteCount = byteCount - CHECKSUM_BYTES;
  const reportProgress = startProgress('verifying', contentByteCount, task);
  const checksum = createChecksum();
  for (let offset = 0; offset < contentByteCount; offset += CHUNK_BYTES) {
    const chunkByteCount = Math.min(CHUNK_BYTES, contentByteCount - offset);
    checksum.update(await files.readUriRange(uri, offset, chunkByteCount));
    await reportProgress(chunkByteCount);
  }
  const expectedChecksum = parseChecksum(
    await files.readUriRange(uri, contentByteCount, CHECKSUM_BYTES),
  );
  const actualChecksum = checksum.digest();
  if (actualChecksum !== expectedChecksum) {
    throw new BackupError(
      'damaged',
      `Expected checksum ${expectedChecksum}, got ${actualChecksum}.`,
    );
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
  if (status !== 'valid') {
    throw new BackupError(
      'damaged',
      `Expected document status "valid", got "${status}".`,
    );
  }
  const referencedByteCount = countMediaBytes(document.customPhrases);
  if (referencedByteCount !== mediaByteCount) {
    throw new BackupError(
      'damaged',
      `Expected mediaByteCount ${referencedByteCount}, got ${mediaByteCount}.`,
    );
  }
  throwIfAborted(task.signal, 'verifying');
  const mediaOffset = HEADER_BYTES + documentByteCount;
  return { uri, createdAt, document, mediaOffset };
}
