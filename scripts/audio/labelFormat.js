// The HTS full-context label format, in the dialect that the voice model's
// decision trees query. Stress and accent are always 0.
const { getPhoneName } = require('./phoneSet');

const MISSING = 'xx';
const TIME_UNITS_PER_MS = 10000;

function formatPosition({ forward, backward }, separator) {
  return `${forward}${separator}${backward}`;
}

function formatPhones(context) {
  const [secondPrevious, previous, current, next, secondNext] = [
    context.secondPreviousPhone,
    context.previousPhone,
    context.phone,
    context.nextPhone,
    context.secondNextPhone,
  ].map(phone => (phone ? getPhoneName(phone) : MISSING));
  const position = context.positionInSyllable
    ? formatPosition(context.positionInSyllable, '_')
    : 'xx_xx';
  return `${secondPrevious}^${previous}-${current}+${next}=${secondNext}@${position}`;
}

function formatAdjacentSyllable(syllable, separator) {
  const fields = syllable
    ? [0, 0, syllable.phones.length]
    : [MISSING, MISSING, MISSING];
  return fields.join(separator);
}

function formatSyllable(syllable) {
  if (!syllable) {
    return 'xx-xx-xx@xx-xx&xx-xx#xx-xx$xx-xx!xx-xx;xx-xx|xx';
  }
  const inWord = formatPosition(syllable.positionInWord, '-');
  const inPhrase = formatPosition(syllable.positionInPhrase, '-');
  const vowel = syllable.vowel ? getPhoneName(syllable.vowel) : 'novowel';
  return `0-0-${syllable.phones.length}@${inWord}&${inPhrase}#0-0$0-0!xx-xx;xx-xx|${vowel}`;
}

function formatAdjacentWord(word) {
  return word ? `content_${word.syllableCount}` : 'xx_xx';
}

function formatWord({ previousWord, word, nextWord }) {
  if (!word) {
    return 'xx+xx@xx+xx&xx+xx#xx+xx';
  }
  const { forward, backward } = word.positionInPhrase;
  const otherWordCounts = `${forward - 1}+${backward - 1}`;
  const distances = `${previousWord ? 1 : MISSING}+${nextWord ? 1 : MISSING}`;
  return `content+${word.syllableCount}@${forward}+${backward}&${otherWordCounts}#${distances}`;
}

function formatCounts(phrase, separator) {
  const fields = phrase
    ? [phrase.syllableCount, phrase.wordCount]
    : [MISSING, MISSING];
  return fields.join(separator);
}

function formatPhrase(phrase) {
  return `${formatCounts(phrase, '=')}^${phrase ? '1=1|NONE' : 'xx=xx|xx'}`;
}

function formatLabel(context) {
  return [
    formatPhones(context),
    `A:${formatAdjacentSyllable(context.previousSyllable, '_')}`,
    `B:${formatSyllable(context.syllable)}`,
    `C:${formatAdjacentSyllable(context.nextSyllable, '+')}`,
    `D:${formatAdjacentWord(context.previousWord)}`,
    `E:${formatWord(context)}`,
    `F:${formatAdjacentWord(context.nextWord)}`,
    `G:${formatCounts(context.previousPhrase, '_')}`,
    `H:${formatPhrase(context.phrase)}`,
    `I:${formatCounts(context.nextPhrase, '=')}`,
    `J:${formatCounts(context.utterance, '+')}-1`,
  ].join('/');
}

/** Returns a label file with one line per context. */
function formatLabels(contexts) {
  return contexts.map(context => `${formatLabel(context)}\n`).join('');
}

/** Returns a label file with `start end label` lines, in units of 100 ns. */
function formatTimedLabels(contexts, durationsMs) {
  let labels = '';
  let start = 0;
  for (const [index, context] of contexts.entries()) {
    const end = start + durationsMs[index] * TIME_UNITS_PER_MS;
    labels += `${start} ${end} ${formatLabel(context)}\n`;
    start = end;
  }
  return labels;
}

/** Returns the duration in milliseconds of each line of `timedLabels`. */
function parseDurations(timedLabels) {
  return timedLabels
    .trim()
    .split('\n')
    .map(line => {
      const [start, end] = line.split(' ', 2).map(Number);
      return (end - start) / TIME_UNITS_PER_MS;
    });
}

module.exports = { formatLabels, formatTimedLabels, parseDurations };
