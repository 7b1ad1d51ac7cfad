const fs = require('node:fs');
const { buildContexts } = require('./buildContexts');
const { correctContexts, correctDurations } = require('./corrections');
const {
  formatLabels,
  formatTimedLabels,
  parseDurations,
} = require('./labelFormat');
const { runProgram } = require('./runProgram');

// -vp: take durations from the labels; -b: postfilter; -g: gain in dB.
const SYNTHESIS_OPTIONS = ['-vp', '-b', '0.2', '-g', '-8'];

// -fm: pitch shift in semitones; -a: below the model's 0.55 raises formants.
const VOICE_OPTIONS = {
  standard: [],
  higher: ['-fm', '6', '-a', '0.51'],
};
const VOICES = Object.keys(VOICE_OPTIONS);

/** Writes `phonesByWord` as speech to `wavPath`, and label files beside it. */
function synthesizeSpeech({ phonesByWord, voice, modelPath, wavPath }) {
  const labelPath = `${wavPath}.lab`;
  const durationPath = `${wavPath}.durations.lab`;
  const runEngine = options =>
    runProgram('hts_engine', ['-m', modelPath, ...options, labelPath]);
  const contexts = correctContexts(buildContexts(phonesByWord));

  fs.writeFileSync(labelPath, formatLabels(contexts));
  runEngine(['-od', durationPath]);
  const predictedMs = parseDurations(fs.readFileSync(durationPath, 'utf8'));
  const durationsMs = correctDurations(contexts, predictedMs);

  fs.writeFileSync(labelPath, formatTimedLabels(contexts, durationsMs));
  runEngine([...SYNTHESIS_OPTIONS, ...VOICE_OPTIONS[voice], '-ow', wavPath]);
}

module.exports = { VOICES, synthesizeSpeech };
