const { createHash } = require('node:crypto');
const fs = require('node:fs');

/** Returns the SHA-256 of the file at `filePath`, in hexadecimal. */
function hashFile(filePath) {
  return createHash('sha256').update(fs.readFileSync(filePath)).digest('hex');
}

module.exports = { hashFile };
