const { runProgram } = require('./runProgram');

test('returns the standard output', () => {
  expect(runProgram(process.execPath, ['-p', '"ok"']).toString()).toBe('ok\n');
});

test('names a program that is not installed', () => {
  expect(() => runProgram('nabra-missing-program', [])).toThrow(
    'Program "nabra-missing-program" was not found on PATH.',
  );
});

test('reports the exit status and standard error of a failure', () => {
  const script = 'console.error("no MP3 handler"); process.exitCode = 2';

  expect(() => runProgram(process.execPath, ['-e', script])).toThrow(
    '(exit status 2): no MP3 handler',
  );
});
