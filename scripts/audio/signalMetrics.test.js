const {
  measureLeadingSilence,
  measureLoudness,
  measurePeak,
} = require('./signalMetrics');

/** Returns a signal that holds each of `amplitudes` for 100 ms. */
function createSignal(amplitudes) {
  const samples = amplitudes.flatMap(amplitude => Array(800).fill(amplitude));
  return { samples: Float32Array.from(samples), sampleRate: 8000 };
}

test('measures a negative peak', () => {
  expect(measurePeak(createSignal([0.01, -0.1]))).toBeCloseTo(-20);
});

test('excludes silence from loudness', () => {
  expect(measureLoudness(createSignal([0, 0.1, 0.001]))).toBeCloseTo(-20);
});

test('counts low-level noise as leading silence', () => {
  expect(measureLeadingSilence(createSignal([0, 0.001, 0.1]))).toBe(200);
});

test('counts a whole silent signal as leading silence', () => {
  expect(measureLeadingSilence(createSignal([0]))).toBe(100);
});
