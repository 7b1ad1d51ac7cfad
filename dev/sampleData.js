import { createDefaultDocument } from '../src/domain/documentSchema';
import {
  createSpelledMessage,
  listPhrases,
  NO_MESSAGE,
  PAIN_MESSAGES,
  YES_MESSAGE,
} from '../src/domain/phraseCatalog';
import { recordMessage } from '../src/domain/usageLog';

const LOG_DURATION_MS = 4 * 24 * 60 * 60 * 1000;
const CUSTOM_PHRASES = [
  { textAr: 'أريد شايًا بالنعناع', icon: 'tea' },
  { textAr: 'أريد مشاهدة الأخبار', icon: 'television' },
  { textAr: 'افتحوا النافذة', icon: 'window' },
];
const FREQUENT_PHRASE_KEYS = [
  'bn_water',
  'bn_toilet',
  'bn_medicine',
  'bn_turn',
  'fl_cold',
  'cv_thanks',
];
const SPELLED_TEXTS = ['أريد قهوة', 'متى يأتي الطبيب', 'أريد الاتصال بابنتي'];
const PAIN_LEVELS = [7, 8, 6, 4, 5, 3];

function pickItem(items, index) {
  return items[index % items.length];
}

function createCustomPhrase(index, createdAt) {
  const { textAr, icon } = pickItem(CUSTOM_PHRASES, index);
  return {
    id: `sample${index}`,
    textAr: index < CUSTOM_PHRASES.length ? textAr : `${textAr} ${index}`,
    category: 'mine',
    picture: { type: 'pictogram', icon },
    recording: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function pickMessage(phrases, index) {
  const frequentPhrases = phrases.filter(phrase =>
    FREQUENT_PHRASE_KEYS.includes(phrase.phraseKey),
  );
  const messageGroups = [
    frequentPhrases,
    PAIN_LEVELS.map(level => PAIN_MESSAGES[level - 1]),
    frequentPhrases.toReversed(),
    [YES_MESSAGE, NO_MESSAGE],
    SPELLED_TEXTS.map(createSpelledMessage),
    phrases.toReversed(),
  ];
  return pickItem(
    pickItem(messageGroups, index),
    Math.floor(index / messageGroups.length),
  );
}

/** A stored document after four days of use that end now. */
export function createSampleDocument({
  logEntryCount = 72,
  customPhraseCount = CUSTOM_PHRASES.length,
} = {}) {
  const startTime = Date.now() - LOG_DURATION_MS;
  const customPhrases = Array.from({ length: customPhraseCount }, (_, index) =>
    createCustomPhrase(index, new Date(startTime).toISOString()),
  );
  const phrases = listPhrases(customPhrases);

  let document = { ...createDefaultDocument(), customPhrases };
  for (let index = 0; index < logEntryCount; index += 1) {
    const spokenAt = new Date(
      startTime + (LOG_DURATION_MS * (index + 1)) / logEntryCount,
    ).toISOString();
    document = recordMessage(document, pickMessage(phrases, index), {
      id: `entry${index}`,
      spokenAt,
    });
  }
  return document;
}
