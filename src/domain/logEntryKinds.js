import {
  BUNDLED_PHRASES,
  filterByCategory,
  HELP_MESSAGE,
  URGENT_PHRASES,
  YES_MESSAGE,
} from './phraseCatalog';

// Entries match by text: the help call has no phraseKey, and the same words
// mean the same when they are spelled or saved as a custom phrase.
const URGENT_TEXTS = [HELP_MESSAGE, ...URGENT_PHRASES].map(({ text }) => text);
const BODY_PART_TEXTS = filterByCategory(BUNDLED_PHRASES, 'body_parts').map(
  ({ text }) => text,
);

export function isUrgentEntry({ text }) {
  return URGENT_TEXTS.includes(text);
}

export function isBodyPartEntry({ text }) {
  return BODY_PART_TEXTS.includes(text);
}

/** Returns 'urgent', 'yes', 'no' or, for any other entry, its `source`. */
export function getEntryKind(entry) {
  if (entry.source === 'yesno') {
    return entry.text === YES_MESSAGE.text ? 'yes' : 'no';
  }
  return isUrgentEntry(entry) ? 'urgent' : entry.source;
}
