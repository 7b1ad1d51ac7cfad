const path = require('node:path');

// The preset turns every asset into 1. This turns a clip into
// 'standard/bn_water.mp3', so that a test can tell which clip played.
module.exports = {
  process(source, filePath) {
    const clipName = filePath.split(path.sep).slice(-2).join('/');
    return { code: `module.exports = ${JSON.stringify(clipName)};` };
  },
};
