// A signal is { samples, sampleRate }, with samples from -1 to 1.

const SILENCE_THRESHOLD_DB = -50;
const FRAME_DURATION_MS = 20;
const GATE_POWER_RATIO = 0.001;

function convertToDecibels(amplitude) {
  return 20 * Math.log10(Math.abs(amplitude));
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the level of the largest sample, in dBFS. */
function measurePeak({ samples }) {
  return convertToDecibels(
    samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
}

/** Returns the RMS level in dBFS of the frames within 30 dB of the loudest. */
function measureLoudness({ samples, sampleRate }) {
  const frameLength = Math.round((sampleRate * FRAME_DURATION_MS) / 1000);
  const framePowers = [];
  for (let start = 0; start < samples.length; start += frameLength) {
    const frame = samples.slice(start, start + frameLength);
    framePowers.push(computeMean(frame.map(sample => sample * sample)));
  }
  const gatePower = Math.max(...framePowers) * GATE_POWER_RATIO;
  const speechPowers = framePowers.filter(power => power >= gatePower);
  return convertToDecibels(Math.sqrt(computeMean(speechPowers)));
}

/** Returns the milliseconds before the first sample above the threshold. */
function measureLeadingSilence({ samples, sampleRate }) {
  const onsetIndex = samples.findIndex(
    sample => convertToDecibels(sample) > SILENCE_THRESHOLD_DB,
  );
  const silentSampleCount = onsetIndex === -1 ? samples.length : onsetIndex;
  return (silentSampleCount * 1000) / sampleRate;
}

module.exports = { measureLeadingSilence, measureLoudness, measurePeak };
