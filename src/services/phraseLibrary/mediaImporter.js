import {
  MAX_MEDIA_BYTES,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_DURATION_MS,
} from '../../domain/limits';
import { countMediaBytes, parseExtension } from '../../domain/phraseMedia';

// Names no format, so the player has to detect it from the content.
const UNKNOWN_EXTENSION = 'bin';

const createFailure = errorCode => ({ status: 'failed', errorCode });

/**
 * `importPhoto(draft)` and `importRecording(draft)` open a picker and stage its
 * file. They never reject, and resolve `{ status: 'imported', media }`,
 * `{ status: 'cancelled' }` or `{ status: 'failed', errorCode }`.
 */
export function createMediaImporter({
  documentStore,
  mediaStore,
  pickers,
  speaker,
  temporaryFiles,
}) {
  function exceedsMediaLimit(draft, addedByteCount) {
    const { customPhrases } = documentStore.getState().document;
    const otherPhrases = customPhrases.filter(({ id }) => id !== draft.id);
    const usedByteCount = countMediaBytes([...otherPhrases, draft]);
    return usedByteCount + addedByteCount > MAX_MEDIA_BYTES;
  }

  async function stagePhoto({ uri, name, byteCount }, draft) {
    if (exceedsMediaLimit({ ...draft, picture: null }, byteCount)) {
      return createFailure('media_limit_reached');
    }
    const fileName = await mediaStore.stageFile(uri, parseExtension(name));
    return {
      status: 'imported',
      media: { type: 'photo', fileName, byteCount },
    };
  }

  async function stageRecording({ uri, name, byteCount }, draft) {
    if (byteCount === 0) {
      return createFailure('recording_empty');
    }
    if (byteCount > MAX_RECORDING_BYTES) {
      return createFailure('recording_too_large');
    }
    if (exceedsMediaLimit({ ...draft, recording: null }, byteCount)) {
      return createFailure('media_limit_reached');
    }

    const extension = parseExtension(name);
    const fileName = await mediaStore.stageFile(
      uri,
      extension ?? UNKNOWN_EXTENSION,
    );
    // The staged copy is measured, because it is the file that tiles will play.
    const durationMs = await speaker
      .measureDuration({ uri: mediaStore.getMediaUri(fileName) })
      .then(Math.round, () => 0);
    const errorCode = validateDuration(durationMs, extension);
    if (errorCode) {
      await mediaStore.releaseFile(fileName);
      return createFailure(errorCode);
    }
    return { status: 'imported', media: { fileName, byteCount, durationMs } };
  }

  async function importMedia({ pickFile, stageMedia, draft, pickErrorCode }) {
    let file;
    try {
      file = await pickFile();
    } catch {
      return createFailure(pickErrorCode);
    }
    if (file === null) {
      return { status: 'cancelled' };
    }
    const result = await stageMedia(file, draft).catch(() =>
      createFailure('copy_failed'),
    );
    await temporaryFiles.deleteFile(file.uri);
    return result;
  }

  return {
    importPhoto: draft =>
      importMedia({
        pickFile: pickers.pickPhoto,
        pickErrorCode: 'photo_unreadable',
        stageMedia: stagePhoto,
        draft,
      }),
    importRecording: draft =>
      importMedia({
        pickFile: pickers.pickAudio,
        pickErrorCode: 'recording_unreadable',
        stageMedia: stageRecording,
        draft,
      }),
  };
}

function validateDuration(durationMs, extension) {
  // A file without audio frames measures 0, NaN or Infinity.
  if (!Number.isFinite(durationMs) || durationMs <= 0) {
    return extension ? 'recording_unplayable' : 'recording_format_unknown';
  }
  return durationMs > MAX_RECORDING_DURATION_MS ? 'recording_too_long' : null;
}
