// The voice model was trained on long sentences. These corrections keep short
// utterances intelligible.
const {
  createConsonant,
  createVowel,
  getPhoneName,
  isHamza,
  isVowel,
  PAUSE,
} = require('./phoneSet');

const LONG_PHRASE = { syllableCount: 60, wordCount: 20 };
const FINAL_SYLLABLE_COUNT = 2;
const FINAL_SYLLABLE_OFFSET = 40;
const FINAL_WORD_OFFSET = 14;

const MIN_DURATIONS_MS = {
  hamza: 70,
  shortVowel: 60,
  longVowel: 140,
  lastLongVowel: 200,
  standaloneNoVowel: 340,
};

// With the general corrections, "laa" is half as long as a human's.
function isStandaloneNo(contexts) {
  const names = contexts.map(({ phone }) => getPhoneName(phone));
  return names.join(' ') === 'pau l aa pau';
}

function isElidableHamza({ previousPhone, phone, nextPhone }) {
  return (
    isHamza(phone) &&
    previousPhone !== PAUSE &&
    nextPhone.symbol === 'a' &&
    !nextPhone.isLong
  );
}

// The model drops a medial hamza + fatha as if it were the article. These
// substitute neighbours select tree leaves that keep the glottal stop.
function preserveHamza(context, index, contexts) {
  if (isElidableHamza(context)) {
    return { ...context, secondNextPhone: createConsonant('f') };
  }
  if (context.nextPhone && isElidableHamza(contexts[index + 1])) {
    return { ...context, secondNextPhone: createVowel('a', { isLong: true }) };
  }
  return context;
}

function applyLongPhraseCounts(context) {
  return {
    ...context,
    phrase: context.phrase && LONG_PHRASE,
    utterance: LONG_PHRASE,
  };
}

function offsetPosition(unit, offset) {
  const { forward, backward } = unit.positionInPhrase;
  return { ...unit, positionInPhrase: { forward: forward + offset, backward } };
}

// Pitch falls only late in a long sentence. Without the offsets, a short
// statement ends on a rise and sounds like a question.
function lowerFinalPitch(context) {
  const { syllable, word } = context;
  if (!syllable || syllable.positionInPhrase.backward > FINAL_SYLLABLE_COUNT) {
    return context;
  }
  return {
    ...context,
    syllable: offsetPosition(syllable, FINAL_SYLLABLE_OFFSET),
    word: offsetPosition(word, FINAL_WORD_OFFSET),
  };
}

function correctContexts(contexts) {
  const corrected = contexts.map(preserveHamza).map(applyLongPhraseCounts);
  return isStandaloneNo(contexts) ? corrected : corrected.map(lowerFinalPitch);
}

function getMinDuration(contexts, index) {
  const { phone } = contexts[index];
  if (!isVowel(phone)) {
    return isHamza(phone) ? MIN_DURATIONS_MS.hamza : 0;
  }
  if (!phone.isLong) {
    return MIN_DURATIONS_MS.shortVowel;
  }
  if (isStandaloneNo(contexts)) {
    return MIN_DURATIONS_MS.standaloneNoVowel;
  }
  return index === contexts.findLastIndex(context => isVowel(context.phone))
    ? MIN_DURATIONS_MS.lastLongVowel
    : MIN_DURATIONS_MS.longVowel;
}

/** Raises each of `durationsMs` to the minimum for its phone in `contexts`. */
function correctDurations(contexts, durationsMs) {
  return durationsMs.map((durationMs, index) =>
    Math.max(durationMs, getMinDuration(contexts, index)),
  );
}

module.exports = { correctContexts, correctDurations };
