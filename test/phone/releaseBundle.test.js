import { hashFile } from '../../scripts/audio/hashFile';
import { PLATFORMS, listFiles } from '../../scripts/phone/project';
import {
  buildReleaseBundle,
  measureReleaseBundle,
} from '../../scripts/phone/releaseBundle';
import { readText } from './support/nativeFiles';

const BUILD_TIMEOUT_MS = 8 * 60 * 1000;
const MEGABYTE = 1000 * 1000;

const bundles = {};

beforeAll(async () => {
  await Promise.all(
    PLATFORMS.map(async platform => {
      bundles[platform] = await buildReleaseBundle(platform);
    }),
  );
}, BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('the %s release bundle', platform => {
  // Compared by content: Android renames assets, and two names can collide.
  test.each([
    ['.mp3', 'src/assets/audio/standard'],
    ['.mp3', 'src/assets/audio/higher'],
    ['.png', 'src/assets/pictograms'],
  ])('holds every %s file of %s', (extension, sourceDirectory) => {
    const sourcePaths = listFiles(sourceDirectory).filter(filePath =>
      filePath.endsWith(extension),
    );
    const bundledHashes = listFiles(bundles[platform].assetDirectory).map(
      hashFile,
    );

    const missingPaths = sourcePaths.filter(
      filePath => !bundledHashes.includes(hashFile(filePath)),
    );

    expect(sourcePaths).not.toEqual([]);
    expect(missingPaths).toEqual([]);
  });

  test('holds no module from dev/, test/ or scripts/, and no test', () => {
    const { sources } = JSON.parse(readText(bundles[platform].sourceMapPath));

    expect(sources).toContain('/src/App.js');
    expect(
      sources.filter(source =>
        /^\/(dev|test|scripts)\/|\.test\.js$/.test(source),
      ),
    ).toEqual([]);
  });

  test('compiles to at most 3 MB of Hermes bytecode', () => {
    const { bytecodeByteCount } = measureReleaseBundle(bundles[platform]);

    expect(bytecodeByteCount).toBeLessThanOrEqual(3 * MEGABYTE);
  });

  test('has at most 5 MB of assets, fonts included', () => {
    const { assetByteCount } = measureReleaseBundle(bundles[platform]);

    expect(assetByteCount).toBeLessThanOrEqual(5 * MEGABYTE);
  });
});
