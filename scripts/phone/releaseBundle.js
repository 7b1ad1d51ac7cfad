const fs = require('node:fs');
const path = require('node:path');
const {
  listFiles,
  resolveProjectPath,
  runCommand,
  runNode,
} = require('./project');

const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/**
 * Runs the JavaScript half of a release build, with the commands that Gradle
 * and Xcode run, and resolves the paths written under build/<platform>.
 */
async function buildReleaseBundle(platform) {
  const outputDirectory = resolveProjectPath('build', platform);
  const scriptPath = path.join(outputDirectory, 'main.js');
  const sourceMapPath = path.join(outputDirectory, 'main.js.map');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');
  fs.rmSync(outputDirectory, { recursive: true, force: true });

  await runNode([
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolveProjectPath('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', scriptPath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', assetDirectory],
  ]);
  await runCommand(require.resolve(HERMESC_PATHS[process.platform]), [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath],
    scriptPath,
  ]);

  return { sourceMapPath, bytecodePath, assetDirectory };
}

function sumFileSizes(filePaths) {
  return filePaths.reduce(
    (total, filePath) => total + fs.statSync(filePath).size,
    0,
  );
}

/** assetByteCount includes the fonts, which the native projects embed. */
function measureReleaseBundle({ bytecodePath, assetDirectory }) {
  return {
    bytecodeByteCount: sumFileSizes([bytecodePath]),
    assetByteCount: sumFileSizes([
      ...listFiles(assetDirectory),
      ...listFiles('src/assets/fonts'),
    ]),
  };
}

module.exports = { buildReleaseBundle, measureReleaseBundle };
