import {
  encodeChecksum,
  encodeHeader,
  formatBackupFileName,
  HEADER_BYTES,
} from '../../domain/backupFormat';
import { parseDocument } from '../../domain/documentSchema';
import { countMediaBytes, listPhraseMedia } from '../../domain/phraseMedia';
import { replaceMedia } from '../../domain/restore';
import { createChecksum } from './checksum';
import { CHUNK_BYTES, startProgress } from './progress';
import { getMediaPath } from '../phraseLibrary/mediaPaths';

/**
 * Returns `document` as the reader will accept it: valid rows only, the true
 * size of each media file, and no reference to a missing one.
 */
async function prepareDocument(files, document) {
  const validDocument = parseDocument(JSON.stringify(document)).document;
  const replacements = new Map();
  for (const media of validDocument.customPhrases.flatMap(listPhraseMedia)) {
    const byteCount = await files.getByteCount(getMediaPath(media.fileName));
    replacements.set(media, byteCount ? { ...media, byteCount } : null);
  }
  return {
    document: replaceMedia(validDocument, replacements),
    hasMissingMedia: [...replacements.values()].includes(null),
  };
}

/** Writes a backup to the cache, holding one chunk of media in memory at a time. */
export async function writeBackupFile(files, sourceDocument, task) {
  const { document, hasMissingMedia } = await prepareDocument(
    files,
    sourceDocument,
  );
  const createdAt = new Date();
  const documentBytes = new TextEncoder().encode(JSON.stringify(document));
  const documentByteCount = documentBytes.length;
  const mediaByteCount = countMediaBytes(document.customPhrases);
  const header = encodeHeader({ createdAt, documentByteCount, mediaByteCount });
  const totalByteCount = HEADER_BYTES + documentByteCount + mediaByteCount;
  const reportProgress = startProgress('exporting', totalByteCount, task);
  const checksum = createChecksum();

  async function writeContent(appendBytes) {
    function appendChunk(bytes) {
      checksum.update(bytes);
      appendBytes(bytes);
      return reportProgress(bytes.length);
    }

    await appendChunk(header);
    await appendChunk(documentBytes);
    for (const media of document.customPhrases.flatMap(listPhraseMedia)) {
      const uri = files.getUri(getMediaPath(media.fileName));
      for (let offset = 0; offset < media.byteCount; offset += CHUNK_BYTES) {
        await appendChunk(await files.readUriRange(uri, offset, CHUNK_BYTES));
      }
    }
    appendBytes(encodeChecksum(checksum.digest()));
  }

  const fileName = formatBackupFileName(createdAt);
  const uri = await files.writeCacheFile(fileName, writeContent);
  return { uri, fileName, hasMissingMedia };
}
