import { BackupError } from './backupFormat';
import { MAX_CUSTOM_PHRASE_COUNT, MAX_MEDIA_BYTES } from './limits';
import { countMediaBytes } from './phraseMedia';
import { excludePhrases } from './recovery';

/** Replaces everything; the present log stays if the backup has none. */
export function applyBackup(document, backupDocument) {
  const log = backupDocument.log.length > 0 ? backupDocument.log : document.log;
  return { ...backupDocument, log };
}

/** Replaces the settings, and keeps phrases that were added after the loss. */
export function applySnapshot(document, snapshot) {
  const customPhrases = [
    ...excludePhrases(snapshot.customPhrases, document.customPhrases),
    ...document.customPhrases,
  ].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  if (
    customPhrases.length > MAX_CUSTOM_PHRASE_COUNT ||
    countMediaBytes(customPhrases) > MAX_MEDIA_BYTES
  ) {
    throw new BackupError('limit_exceeded');
  }
  return { ...document, settings: snapshot.settings, customPhrases };
}

/** Swaps each picture or recording that is a key of the Map `replacements`. */
export function replaceMedia(document, replacements) {
  const getReplacement = media =>
    replacements.has(media) ? replacements.get(media) : media;
  const customPhrases = document.customPhrases.map(phrase => ({
    ...phrase,
    picture: getReplacement(phrase.picture),
    recording: getReplacement(phrase.recording),
  }));
  return { ...document, customPhrases };
}
