import {
  countMediaBytes,
  listPhraseMedia,
  parseExtension,
} from '../../domain/phraseMedia';
import { replaceMedia } from '../../domain/restore';
import { createMediaFileName, getMediaPath } from '../phraseLibrary/mediaPaths';
import { startProgress } from './progress';

/**
 * Copies the media out of a result of readBackupFile, and returns the document
 * that refers to the copies. Their names are new, so no existing file is
 * overwritten and no name from the backup becomes a path.
 */
export async function extractMedia(files, backupFile, task) {
  const { uri, document, mediaOffset } = backupFile;
  const totalByteCount = countMediaBytes(document.customPhrases);
  const reportProgress = startProgress('restoring', totalByteCount, task);
  const replacements = new Map();
  let offset = mediaOffset;
  for (const media of document.customPhrases.flatMap(listPhraseMedia)) {
    const fileName = createMediaFileName(parseExtension(media.fileName));
    const bytes = await files.readUriRange(uri, offset, media.byteCount);
    await files.writeBytes(getMediaPath(fileName), bytes);
    replacements.set(media, { ...media, fileName });
    offset += media.byteCount;
    await reportProgress(media.byteCount);
  }
  return replaceMedia(document, replacements);
}
