import { isTextTooLong, MAX_CUSTOM_PHRASE_COUNT } from './limits';
import { BUNDLED_PHRASES, getCustomPhraseKey } from './phraseCatalog';
import {
  isBlankPhraseText,
  isSamePhraseText,
  normalizePhraseText,
} from './phraseText';

/** A draft is a custom phrase in the editor; `id` is null until it is saved. */
export function createDraft(textAr = '') {
  return { id: null, textAr, category: 'mine', picture: null, recording: null };
}

function serializeDraft({ textAr, category, picture, recording }) {
  return JSON.stringify([
    normalizePhraseText(textAr),
    category,
    picture,
    recording,
  ]);
}

export function hasDraftChanged(draft, initialDraft) {
  return serializeDraft(draft) !== serializeDraft(initialDraft);
}

export function findCustomPhrase(document, id) {
  return document.customPhrases.find(phrase => phrase.id === id);
}

export function isPhraseLimitReached(customPhrases) {
  return customPhrases.length >= MAX_CUSTOM_PHRASE_COUNT;
}

/** Returns the error code that prevents saving `draft.textAr`, or null. */
export function validateDraftText(draft, customPhrases) {
  const text = normalizePhraseText(draft.textAr);
  if (isBlankPhraseText(text)) {
    return 'text_blank';
  }
  if (isTextTooLong(text)) {
    return 'text_too_long';
  }
  const isDuplicate = customPhrases.some(
    phrase => phrase.id !== draft.id && isSamePhraseText(phrase.textAr, text),
  );
  if (isDuplicate) {
    return 'text_duplicate';
  }
  // Another category may repeat a bundled text, to give it a family voice.
  const isBundled = BUNDLED_PHRASES.some(
    phrase =>
      phrase.category === draft.category && isSamePhraseText(phrase.text, text),
  );
  return isBundled ? 'text_bundled' : null;
}

/** Appends a new phrase; an edited one keeps its index, so tiles do not move. */
export function upsertCustomPhrase(document, phrase) {
  const customPhrases = findCustomPhrase(document, phrase.id)
    ? document.customPhrases.map(row => (row.id === phrase.id ? phrase : row))
    : [...document.customPhrases, phrase];
  return { ...document, customPhrases };
}

/** Log entries remain, because each holds its own copy of the text. */
export function deleteCustomPhrase(document, id) {
  const phraseKey = getCustomPhraseKey(id);
  return {
    ...document,
    customPhrases: document.customPhrases.filter(phrase => phrase.id !== id),
    usageCounts: document.usageCounts.filter(
      usage => usage.phraseKey !== phraseKey,
    ),
  };
}
