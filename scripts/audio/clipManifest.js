// The manifest maps a clip's name to the speech text and SHA-256 of its last
// render. A file with any other checksum is a human recording.
const fs = require('node:fs');
const path = require('node:path');
const { hashFile } = require('./hashFile');

const MANIFEST_PATH = path.join(__dirname, 'manifest.generated.json');

function readManifest() {
  return JSON.parse(fs.readFileSync(MANIFEST_PATH, 'utf8'));
}

/** Writes the entries of `manifest` that belong to `clips`. */
function writeManifest(manifest, clips) {
  const entries = clips.map(({ name }) => [name, manifest[name]]);
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  fs.writeFileSync(MANIFEST_PATH, `${json}\n`);
}

function createManifestEntry({ speechText, filePath }) {
  return { speechText, sha256: hashFile(filePath) };
}

/**
 * Returns whether `clip` is missing or its speech text has changed. Throws if
 * rendering it would overwrite a recording.
 */
function isRenderRequired({ name, filePath, speechText }, manifest) {
  if (!fs.existsSync(filePath)) {
    return true;
  }
  if (manifest[name]?.speechText === speechText) {
    return false;
  }
  if (manifest[name]?.sha256 !== hashFile(filePath)) {
    throw new Error(
      `${name} is a recording, and its speech text is new or changed. Move the file out, render, and restore it only if it matches the new text.`,
    );
  }
  return true;
}

module.exports = {
  createManifestEntry,
  isRenderRequired,
  readManifest,
  writeManifest,
};
