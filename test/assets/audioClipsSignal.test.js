import path from 'node:path';
import { AUDIO_DIRECTORY } from '../../scripts/audio/clipCatalog';
import { runProgram } from '../../scripts/audio/runProgram';
import { BUNDLED_MESSAGES } from '../../src/domain/phraseCatalog';

const VOICES = ['standard', 'higher'];
const SCRIPT_PATH = require.resolve('../../scripts/audio/measureClips');

// A child process decodes, because Jest cannot load the decoder's ES module.
function measureVoice(voice) {
  const directory = path.join(AUDIO_DIRECTORY, voice);
  const output = runProgram(process.execPath, [SCRIPT_PATH, directory]);
  return JSON.parse(output).map(clip => ({ voice, ...clip }));
}

function computeMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

let clips;

beforeAll(() => {
  clips = VOICES.flatMap(measureVoice);
});

test('every message decodes in both voices', () => {
  expect(clips).toHaveLength(BUNDLED_MESSAGES.length * VOICES.length);
});

// One recording may serve a message in both voices.
test('no two messages share the same audio', () => {
  const duplicateClips = clips.filter(clip =>
    clips.some(
      ({ fileName, sampleHash }) =>
        sampleHash === clip.sampleHash && fileName !== clip.fileName,
    ),
  );

  expect(duplicateClips).toEqual([]);
});

test('no clip reaches full scale', () => {
  expect(clips.filter(({ peakDb }) => peakDb > -0.1)).toEqual([]);
});

test('every clip is louder than -20 dBFS', () => {
  expect(clips.filter(({ loudnessDb }) => loudnessDb <= -20)).toEqual([]);
});

test('every clip is within 3 dB of the median loudness', () => {
  const medianDb = computeMedian(clips.map(({ loudnessDb }) => loudnessDb));

  expect(
    clips.filter(({ loudnessDb }) => Math.abs(loudnessDb - medianDb) > 3),
  ).toEqual([]);
});

test('no clip has more than 60 ms of leading silence', () => {
  expect(clips.filter(clip => clip.leadingSilenceMs > 60)).toEqual([]);
});

test('every clip lasts from 0.3 to 5 seconds', () => {
  expect(
    clips.filter(({ durationMs }) => durationMs < 300 || durationMs > 5000),
  ).toEqual([]);
});
