const { runProgram } = require('./runProgram');
const {
  measureLeadingSilence,
  measureLoudness,
  measurePeak,
} = require('./signalMetrics');

const SAMPLE_RATE = 24000;
const BIT_RATE_KBPS = 48;
const TARGET_LOUDNESS_DB = -14.5;
const MAX_PEAK_DB = -1.5;
// The MP3 codec delay adds 46 ms to this.
const LEADING_SILENCE_MS = 5;

// The treble shelf offsets the model's 6 dB deficit at 2-5 kHz.
const FILTER_EFFECTS = [
  ['highpass', 70],
  ['treble', 6, 2000],
  ['rate', SAMPLE_RATE],
];

// -D turns dithering off, so the output is reproducible.
function runSox(wavPath, outputArgs, effects) {
  const args = ['-D', wavPath, ...outputArgs, ...effects.flat()];
  return runProgram('sox', args.map(String));
}

function readFilteredSignal(wavPath) {
  const bytes = runSox(wavPath, ['-t', 'f32', '-'], FILTER_EFFECTS);
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  return { samples, sampleRate: SAMPLE_RATE };
}

/** Returns `wavPath` filtered, trimmed and normalised, as MP3 bytes. */
function encodeClip(wavPath) {
  const signal = readFilteredSignal(wavPath);
  const trimMs = measureLeadingSilence(signal) - LEADING_SILENCE_MS;
  // Peak normalisation alone leaves the clips 6 dB apart in loudness.
  const gainDb = Math.min(
    TARGET_LOUDNESS_DB - measureLoudness(signal),
    MAX_PEAK_DB - measurePeak(signal),
  );
  return runSox(
    wavPath,
    ['-t', 'mp3', '-C', BIT_RATE_KBPS, '-'],
    [
      ...FILTER_EFFECTS,
      ['trim', (trimMs / 1000).toFixed(3)],
      ['gain', gainDb.toFixed(2)],
    ],
  );
}

module.exports = { encodeClip };
