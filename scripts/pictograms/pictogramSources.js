const fs = require('node:fs');
const path = require('node:path');
const { listBodySources } = require('./bodySources');
const emojiNames = require('./emojiNames.json');
const { listNumberSources } = require('./numberSources');
const { createSvgDocument } = require('./svgDocument');

const DRAWINGS_DIRECTORY = path.join(__dirname, 'drawings');
const ICON_PATTERN = /^[a-z][a-z0-9_]*$/;

function listDrawingSources() {
  return fs
    .readdirSync(DRAWINGS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.svg'))
    .map(fileName => ({
      icon: path.basename(fileName, '.svg'),
      svg: fs.readFileSync(path.join(DRAWINGS_DIRECTORY, fileName), 'utf8'),
    }));
}

function listEmojiSources() {
  return Object.entries(emojiNames).map(([icon, emojiName]) => ({
    icon,
    svg: createSvgDocument(`<use href="#emoji-${emojiName}"/>`),
  }));
}

/** An icon name becomes an object key and an Android resource name. */
function validateIconNames(icons) {
  icons.forEach((icon, index) => {
    if (!ICON_PATTERN.test(icon)) {
      throw new Error(`Icon name "${icon}" must match ${ICON_PATTERN}.`);
    }
    if (icons.indexOf(icon) !== index) {
      throw new Error(`Icon "${icon}" has more than one source.`);
    }
  });
}

/** Returns every pictogram as `{ icon, svg }`. */
function listPictogramSources() {
  const sources = [
    ...listDrawingSources(),
    ...listEmojiSources(),
    ...listBodySources(),
    ...listNumberSources(),
  ];
  validateIconNames(sources.map(source => source.icon));
  return sources;
}

module.exports = { listPictogramSources };
