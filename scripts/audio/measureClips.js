// Decodes each MP3 in a directory and prints its measurements as JSON.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {
  measureLeadingSilence,
  measureLoudness,
  measurePeak,
} = require('./signalMetrics');

async function decodeClip(filePath) {
  const { MPEGDecoder } = await import('mpg123-decoder');
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, samplesDecoded, errors } = decoder.decode(
    fs.readFileSync(filePath),
  );
  decoder.free();
  if (errors.length > 0 || samplesDecoded === 0) {
    throw new Error(`"${filePath}" is not a valid MP3 file.`);
  }
  return { samples: channelData[0], sampleRate };
}

function measureSignal(signal) {
  return {
    durationMs: (signal.samples.length * 1000) / signal.sampleRate,
    leadingSilenceMs: measureLeadingSilence(signal),
    loudnessDb: measureLoudness(signal),
    peakDb: measurePeak(signal),
    sampleHash: createHash('sha256').update(signal.samples).digest('hex'),
  };
}

async function printMeasurements(directory) {
  if (!directory) {
    throw new Error('Usage: node scripts/audio/measureClips.js DIRECTORY');
  }
  const fileNames = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.mp3'));
  const measurements = [];
  for (const fileName of fileNames) {
    const signal = await decodeClip(path.join(directory, fileName));
    measurements.push({ fileName, ...measureSignal(signal) });
  }
  console.log(JSON.stringify(measurements, null, 2));
}

printMeasurements(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
