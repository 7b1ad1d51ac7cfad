import fs from 'node:fs';
import path from 'node:path';
import {
  AUDIO_DIRECTORY,
  MESSAGES,
  listClips,
} from '../../scripts/audio/clipCatalog';
import {
  isRenderRequired,
  readManifest,
} from '../../scripts/audio/clipManifest';
import { BUNDLED_MESSAGES } from '../../src/domain/phraseCatalog';

const MAX_TOTAL_BYTE_COUNT = 2200000;
const INDEX_PATH = require.resolve('../../src/assets/audioClips');

const clips = listClips(MESSAGES);
const audioFiles = BUNDLED_MESSAGES.map(({ audioFile }) => audioFile);

// Importing the index would need Metro's asset loader, so its source is parsed.
function readIndexEntries(voice) {
  const source = fs.readFileSync(INDEX_PATH, 'utf8');
  const [voiceMap] = source.match(new RegExp(`${voice}: {[^}]*}`));
  const entries = voiceMap.matchAll(/'(.+)': require\('(.+)'\)/g);
  return Array.from(entries, ([, key, assetPath]) => [key, assetPath]);
}

describe.each(['standard', 'higher'])('the %s voice', voice => {
  test('has exactly one file per bundled message', () => {
    const fileNames = fs
      .readdirSync(path.join(AUDIO_DIRECTORY, voice))
      .filter(fileName => !fileName.startsWith('.'));

    expect(fileNames.toSorted()).toEqual(audioFiles.toSorted());
  });

  test('maps each audioFile to its own file in the index', () => {
    expect(Object.fromEntries(readIndexEntries(voice))).toEqual(
      Object.fromEntries(
        audioFiles.map(name => [name, `./audio/${voice}/${name}`]),
      ),
    );
  });
});

test('the app and the renderer pair each audioFile with the same text', () => {
  const appPairs = BUNDLED_MESSAGES.map(row => [row.audioFile, row.text]);
  const rendererPairs = MESSAGES.map(row => [row.audioFile, row.textAr]);

  expect(rendererPairs.toSorted()).toEqual(appPairs.toSorted());
});

test('no clip predates a change to its speech text', () => {
  const manifest = readManifest();

  expect(clips.filter(clip => isRenderRequired(clip, manifest))).toEqual([]);
});

test('the two voices render differently', () => {
  const hashes = Object.values(readManifest()).map(({ sha256 }) => sha256);

  expect(new Set(hashes).size).toBe(hashes.length);
});

test('both voices together are under 2.2 MB', () => {
  const totalByteCount = clips.reduce(
    (sum, { filePath }) => sum + fs.statSync(filePath).size,
    0,
  );

  expect(totalByteCount).toBeLessThan(MAX_TOTAL_BYTE_COUNT);
});
