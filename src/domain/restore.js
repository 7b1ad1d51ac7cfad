import { BackupError } from './backupError';
import { MAX_CUSTOM_PHRASE_COUNT, MAX_MEDIA_BYTES } from './limits';
import { countMediaBytes } from './phraseMedia';
import { getPhraseTextKey } from './phraseText';
import {
  excludeOutdatedPhrases,
  excludePhrases,
  isUpdatedLater,
} from './recovery';

/** Replaces everything; the current log stays if the backup has none. */
export function applyBackup(document, backupDocument) {
  const log = backupDocument.log.length > 0 ? backupDocument.log : document.log;
  return { ...backupDocument, log };
}

// A file outranks a pictogram, because the file that is not kept is deleted.
function selectMedia(laterMedia, earlierMedia) {
  const fileMedia = [laterMedia, earlierMedia].find(media => media?.fileName);
  return fileMedia ?? laterMedia ?? earlierMedia;
}

function mergeMedia(phrase, lostPhrase) {
  const [later, earlier] = isUpdatedLater(lostPhrase, phrase)
    ? [lostPhrase, phrase]
    : [phrase, lostPhrase];
  return {
    ...phrase,
    updatedAt: later.updatedAt,
    picture: selectMedia(later.picture, earlier.picture),
    recording: selectMedia(later.recording, earlier.recording),
  };
}

/** A lost phrase whose text is already listed contributes only its media. */
function mergePhrasesByText(currentPhrases, lostPhrases) {
  const phrases = [...currentPhrases];
  const textKeys = phrases.map(phrase => getPhraseTextKey(phrase.textAr));
  const latestFirstPhrases = [...lostPhrases].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  for (const lostPhrase of latestFirstPhrases) {
    const textKey = getPhraseTextKey(lostPhrase.textAr);
    const index = textKeys.indexOf(textKey);
    if (index === -1) {
      phrases.push(lostPhrase);
      textKeys.push(textKey);
    } else {
      phrases[index] = mergeMedia(phrases[index], lostPhrase);
    }
  }
  return phrases;
}

/** Replaces the settings, and keeps phrases that were added after the loss. */
export function applySnapshot(document, snapshot) {
  const currentPhrases = excludeOutdatedPhrases(
    document.customPhrases,
    snapshot.customPhrases,
  );
  const customPhrases = mergePhrasesByText(
    currentPhrases,
    excludePhrases(snapshot.customPhrases, currentPhrases),
  ).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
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
