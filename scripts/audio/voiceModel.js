const fs = require('node:fs');
const { hashFile } = require('./hashFile');

const MODEL_NAME = 'ara_norm_ziad_hts.htsvoice';
const MODEL_SHA256 =
  'b9fb096ffc939646ae8ac169be4bb14d6fca9b3894cf246818d6782b90c058cc';

/** Throws unless `voicePath` is the model that the labels are written for. */
function verifyModel(voicePath) {
  if (!fs.statSync(voicePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(
      `VOICE_PATH "${voicePath}" is not a file; expected the path of ${MODEL_NAME}.`,
    );
  }
  const sha256 = hashFile(voicePath);
  if (sha256 !== MODEL_SHA256) {
    throw new Error(
      `Checksum mismatch: VOICE_PATH "${voicePath}" has SHA-256 ${sha256}; ${MODEL_NAME} has ${MODEL_SHA256}.`,
    );
  }
}

/**
 * Returns `modelBytes` with global variance off: on short clips it exaggerates
 * level and pitch. hts_engine has no option for this, as a weight of 0 flattens
 * the spectrum. latin1 preserves every byte of the binary sections.
 */
function disableGlobalVariance(modelBytes) {
  const patchedModel = modelBytes
    .toString('latin1')
    .replace('USE_GV[MCP]:1', 'USE_GV[MCP]:0')
    .replace('USE_GV[LF0]:1', 'USE_GV[LF0]:0');
  return Buffer.from(patchedModel, 'latin1');
}

module.exports = { disableGlobalVariance, verifyModel };
