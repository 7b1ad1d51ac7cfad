import * as v from 'valibot';

import { isTextTooLong, MAX_PAIN_LEVEL, MIN_PAIN_LEVEL } from './limits';
import { CUSTOM_PHRASE_CATEGORIES } from './phraseCatalog';

const ISO_TIMESTAMP_PREFIX = /^\d{4}-\d\d-\d\dT/;
const MEDIA_FILE_NAME_PATTERN = /^[a-z0-9]{8,32}\.[a-z0-9]{2,4}$/;

// One check is cheaper than a pipe, and start-up validates up to 12,000 fields.
function createStringSchema(isValid) {
  return v.custom(input => typeof input === 'string' && isValid(input));
}

const nonEmptyString = createStringSchema(text => text !== '');
const timestamp = createStringSchema(
  text => ISO_TIMESTAMP_PREFIX.test(text) && !Number.isNaN(Date.parse(text)),
);
const phraseText = createStringSchema(
  text => text.trim() !== '' && !isTextTooLong(text),
);
const fileName = createStringSchema(text => MEDIA_FILE_NAME_PATTERN.test(text));
const count = v.custom(input => Number.isSafeInteger(input) && input >= 0);
const painLevel = v.custom(
  input =>
    Number.isInteger(input) &&
    input >= MIN_PAIN_LEVEL &&
    input <= MAX_PAIN_LEVEL,
);

const picture = v.variant('type', [
  v.object({ type: v.literal('photo'), fileName, byteCount: count }),
  v.object({ type: v.literal('pictogram'), icon: nonEmptyString }),
]);

const recording = v.object({
  fileName,
  byteCount: count,
  durationMs: v.custom(input => Number.isFinite(input) && input >= 0),
});

export const customPhraseSchema = v.object({
  id: nonEmptyString,
  textAr: phraseText,
  category: v.picklist(CUSTOM_PHRASE_CATEGORIES),
  createdAt: timestamp,
  updatedAt: timestamp,
  picture: v.nullish(picture, null),
  recording: v.nullish(recording, null),
});

export const usageCountSchema = v.object({
  phraseKey: nonEmptyString,
  count,
  lastUsedAt: timestamp,
});

export const logEntrySchema = v.pipe(
  v.object({
    id: nonEmptyString,
    spokenAt: timestamp,
    source: v.picklist(['phrase', 'custom', 'pain', 'spell', 'yesno']),
    text: nonEmptyString,
    phraseKey: v.nullish(nonEmptyString, null),
    painLevel: v.nullish(painLevel, null),
  }),
  v.check(entry => entry.source !== 'pain' || entry.painLevel !== null),
);
