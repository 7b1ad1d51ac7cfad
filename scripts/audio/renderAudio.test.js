const { runProgram } = require('./runProgram');

const SCRIPT_PATH = require.resolve('./renderAudio');

test.each([
  ['is omitted', [], 'Usage: npm run render:audio -- VOICE_PATH'],
  ['does not exist', ['missing.htsvoice'], '"missing.htsvoice" is not a file'],
  ['is a directory', [__dirname], 'is not a file'],
  ['has the wrong checksum', [__filename], 'Checksum mismatch'],
])('exits with an error when VOICE_PATH %s', (_, args, expectedMessage) => {
  expect(() => runProgram(process.execPath, [SCRIPT_PATH, ...args])).toThrow(
    expectedMessage,
  );
});
