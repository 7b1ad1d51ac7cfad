const path = require('node:path');
const { createManifestEntry, isRenderRequired } = require('./clipManifest');

// Only checksums matter here, so any two distinct files serve as audio.
const RENDERED_PATH = path.join(__dirname, 'fixtures/base/yes.lab');
const RECORDING_PATH = path.join(__dirname, 'fixtures/adjusted/yes.lab');
const MISSING_PATH = path.join(__dirname, 'fixtures/missing.mp3');

const clip = {
  name: 'standard/answer_yes.mp3',
  filePath: RENDERED_PATH,
  speechText: 'نَعَمْ',
};
const recording = { ...clip, filePath: RECORDING_PATH };
const manifest = { [clip.name]: createManifestEntry(clip) };

test('skips an unchanged clip', () => {
  expect(isRenderRequired(clip, manifest)).toBe(false);
});

test('renders a missing clip', () => {
  const missingClip = { ...clip, filePath: MISSING_PATH };

  expect(isRenderRequired(missingClip, manifest)).toBe(true);
});

test('renders a clip whose speech text changed', () => {
  const changedClip = { ...clip, speechText: 'أَجَلْ' };

  expect(isRenderRequired(changedClip, manifest)).toBe(true);
});

test('keeps a recording', () => {
  expect(isRenderRequired(recording, manifest)).toBe(false);
});

test('refuses to overwrite a recording whose speech text changed', () => {
  const changedRecording = { ...recording, speechText: 'أَجَلْ' };

  expect(() => isRenderRequired(changedRecording, manifest)).toThrow(
    'standard/answer_yes.mp3 is a recording',
  );
});
