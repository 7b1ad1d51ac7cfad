import conversationPhrases from '../data/conversationPhrases.json';
import painSentences from '../data/painSentences.json';
import categoryPhrases from '../data/phrases.json';
import toolbarPhrases from '../data/toolbarPhrases.json';
import urgentPhrases from '../data/urgentPhrases.json';

// A message is anything that can be spoken:
//   { source, text, textEn, phraseKey, painLevel, audioFile, recording }
// A phrase is a message with a tile, so it also has a category and a picture.

export const PHRASE_CATEGORIES = [
  'basic_needs',
  'feelings',
  'body_parts',
  'time',
  'numbers',
];

export const CUSTOM_PHRASE_CATEGORIES = ['mine', ...PHRASE_CATEGORIES];

const URGENT_PHRASE_KEYS = [
  'bn_breathe',
  'ur_choking',
  'bp_chest',
  'ur_fell',
  'ur_weakness',
  'ur_nurse_now',
];

function createMessage(fields) {
  return {
    textEn: null,
    phraseKey: null,
    painLevel: null,
    audioFile: null,
    recording: null,
    ...fields,
  };
}

function createBundledMessage({ textAr, textEn, audioFile }, fields) {
  return createMessage({ text: textAr, textEn, audioFile, ...fields });
}

function createToolbarMessage(id, source) {
  const row = toolbarPhrases.find(phrase => phrase.id === id);
  return createBundledMessage(row, { source });
}

export const YES_MESSAGE = createToolbarMessage('answer_yes', 'yesno');
export const NO_MESSAGE = createToolbarMessage('answer_no', 'yesno');
export const HELP_MESSAGE = createToolbarMessage('help_call', 'phrase');

export const PAIN_MESSAGES = painSentences.map(row =>
  createBundledMessage(row, { source: 'pain', painLevel: row.level }),
);

export const BUNDLED_PHRASES = [
  ...categoryPhrases,
  ...conversationPhrases,
  ...urgentPhrases,
].map(row =>
  createBundledMessage(row, {
    source: 'phrase',
    phraseKey: row.id,
    category: row.category,
    number: row.number,
    picture: { type: 'pictogram', icon: row.icon },
  }),
);

export const BUNDLED_MESSAGES = [
  ...BUNDLED_PHRASES,
  ...PAIN_MESSAGES,
  YES_MESSAGE,
  NO_MESSAGE,
  HELP_MESSAGE,
];

export function findBundledPhrase(phraseKey) {
  return BUNDLED_PHRASES.find(phrase => phrase.phraseKey === phraseKey);
}

export const URGENT_PHRASES = URGENT_PHRASE_KEYS.map(findBundledPhrase);

export function createSpelledMessage(text) {
  return createMessage({ source: 'spell', text });
}

export function getCustomPhraseKey(id) {
  return `c:${id}`;
}

// An unchanged row keeps its phrase object, so that its tile does not render again.
const phrasesByRow = new WeakMap();

function getCustomPhrase(row) {
  if (!phrasesByRow.has(row)) {
    const { id, textAr, category, picture, recording } = row;
    phrasesByRow.set(
      row,
      createMessage({
        source: 'custom',
        phraseKey: getCustomPhraseKey(id),
        text: textAr,
        category,
        picture,
        recording,
      }),
    );
  }
  return phrasesByRow.get(row);
}

/** Every phrase in catalogue order: bundled first, then custom. */
export function listPhrases(customPhrases) {
  return BUNDLED_PHRASES.concat(customPhrases.map(getCustomPhrase));
}

/** The category 'mine' holds every custom phrase, whatever its own category. */
export function filterByCategory(phrases, category) {
  return phrases.filter(phrase =>
    category === 'mine'
      ? phrase.source === 'custom'
      : phrase.category === category,
  );
}

const englishByArabicText = new Map(
  BUNDLED_MESSAGES.map(({ text, textEn }) => [text, textEn]),
);

export function findEnglishText(logEntry) {
  return englishByArabicText.get(logEntry.text) ?? null;
}
