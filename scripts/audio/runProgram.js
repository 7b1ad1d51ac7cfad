const { spawnSync } = require('node:child_process');

/** Runs `program` with `args` and returns its standard output as a Buffer. */
function runProgram(program, args) {
  const { error, status, signal, stdout, stderr } = spawnSync(program, args, {
    maxBuffer: Infinity,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(
      `Program "${program}" was not found on PATH. See docs/audio.md for the requirements.`,
    );
  }
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `Program "${program}" failed (${signal ?? `exit status ${status}`}): ${stderr.toString().trim()}`,
    );
  }
  return stdout;
}

module.exports = { runProgram };
