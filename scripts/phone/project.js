const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const PLATFORMS = ['android', 'ios'];
const PROJECT_ROOT = path.resolve(__dirname, '../..');

function resolveProjectPath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

/** Returns the absolute path of every file under `directory`, except dotfiles. */
function listFiles(directory) {
  return fs
    .readdirSync(resolveProjectPath(directory), {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Resolves the command's stdout; rejects with its stderr on a non-zero exit. */
async function runCommand(executablePath, args) {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      // Overrides the "test" that Jest sets, which changes Babel's output.
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return stdout;
}

function runNode(args) {
  return runCommand(process.execPath, args);
}

module.exports = {
  PLATFORMS,
  listFiles,
  resolveProjectPath,
  runCommand,
  runNode,
};
