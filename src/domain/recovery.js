import { createDefaultDocument, parseDocument } from './documentSchema';

const LOSS_NOTICES = ['data_reset', 'data_lost', 'data_repaired'];

/** Whether `notice` reports a loss while there is a snapshot to restore. */
export function hasRecoverableLossNotice({ notice, recoverableSnapshot }) {
  return recoverableSnapshot !== null && LOSS_NOTICES.includes(notice);
}

/** Returns the rows of `phrases` whose id is not in `otherPhrases`. */
export function excludePhrases(phrases, otherPhrases) {
  const excludedIds = new Set(otherPhrases.map(phrase => phrase.id));
  return phrases.filter(phrase => !excludedIds.has(phrase.id));
}

export function isUpdatedLater(phrase, otherPhrase) {
  return Date.parse(phrase.updatedAt) > Date.parse(otherPhrase.updatedAt);
}

/**
 * Returns the rows of `phrases` that have no later version in `lostPhrases`. A
 * restored backup can hold an earlier version of a lost phrase, under the same id.
 */
export function excludeOutdatedPhrases(phrases, lostPhrases) {
  return phrases.filter(
    phrase =>
      !lostPhrases.some(
        lostPhrase =>
          lostPhrase.id === phrase.id && isUpdatedLater(lostPhrase, phrase),
      ),
  );
}

function parseSnapshot(text) {
  if (text === null) {
    return null;
  }
  const { status, document } = parseDocument(text);
  return status === 'corrupt' || status === 'newer_version'
    ? null
    : { settings: document.settings, customPhrases: document.customPhrases };
}

function hasNewerSnapshot(snapshotTexts) {
  return Object.values(snapshotTexts ?? {}).some(
    text => text !== null && parseDocument(text).status === 'newer_version',
  );
}

/** Returns what `snapshot` holds and `document` lacks, or null. */
function findLostData(snapshot, document) {
  if (snapshot === null) {
    return null;
  }
  const { settings } = snapshot;
  const customPhrases = excludePhrases(
    snapshot.customPhrases,
    document.customPhrases,
  );
  const hasLostSetting = Object.keys(settings).some(
    name => settings[name] !== document.settings[name],
  );
  return hasLostSetting || customPhrases.length > 0
    ? { settings, customPhrases }
    : null;
}

// The earlier settings win, because the later ones started from the defaults.
function mergeSnapshots(earlier, later) {
  if (earlier === null || later === null) {
    return earlier ?? later;
  }
  const laterPhrases = excludeOutdatedPhrases(
    later.customPhrases,
    earlier.customPhrases,
  );
  return {
    settings: earlier.settings,
    customPhrases: [
      ...excludePhrases(earlier.customPhrases, laterPhrases),
      ...laterPhrases,
    ],
  };
}

function selectLossNotice({ status, hasSnapshot, lostData }) {
  switch (status) {
    case 'corrupt':
      return 'data_reset';
    case 'repaired':
      return 'data_repaired';
    case 'incomplete':
      return lostData === null ? null : 'data_repaired';
    case 'absent':
      return hasSnapshot ? 'data_lost' : null;
    default:
      return null;
  }
}

/**
 * Decides what the app starts with. `snapshotTexts` is `{ latest, recoverable }`,
 * or null if those files could not be read. An absent text is null.
 */
export function resolveStoredState(documentText, snapshotTexts) {
  const { status, document } =
    documentText === null
      ? { status: 'absent', document: createDefaultDocument() }
      : parseDocument(documentText);
  const state = {
    document,
    notice: null,
    isReadOnly: false,
    recoverableSnapshot: null,
  };

  if (
    status === 'newer_version' ||
    (status !== 'valid' && hasNewerSnapshot(snapshotTexts))
  ) {
    return { ...state, notice: 'newer_version', isReadOnly: true };
  }
  if (snapshotTexts === null) {
    // Unless the document is whole, the unread snapshot may be the only copy.
    return status === 'valid'
      ? state
      : { ...state, notice: 'read_failed', isReadOnly: true };
  }

  const { latest, recoverable } = snapshotTexts;
  const lostData =
    status === 'valid' ? null : findLostData(parseSnapshot(latest), document);
  const hasSnapshot = latest !== null;
  const notice = selectLossNotice({ status, hasSnapshot, lostData });
  const recoverableSnapshot = mergeSnapshots(
    parseSnapshot(recoverable),
    notice === null ? null : lostData,
  );
  return { ...state, notice, recoverableSnapshot };
}
