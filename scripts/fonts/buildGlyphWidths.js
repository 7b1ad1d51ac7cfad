// Writes the advance widths of the bold font, which src/domain/textMetrics.js reads.
const fs = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const ZERO_WIDTH_JOINER = '\u200d';

const font = fontkit.openSync(
  path.join(SOURCE_DIRECTORY, 'assets/fonts/IBMPlexSansArabic-Bold.ttf'),
);

function listCharacters(firstCodePoint, lastCodePoint) {
  return Array.from(
    { length: lastCodePoint - firstCodePoint + 1 },
    (_, index) => String.fromCodePoint(firstCodePoint + index),
  );
}

/** Widths in 1/1000 em of the isolated, final, initial and medial form. */
function measureForms(character) {
  return [
    character,
    ZERO_WIDTH_JOINER + character,
    character + ZERO_WIDTH_JOINER,
    ZERO_WIDTH_JOINER + character + ZERO_WIDTH_JOINER,
  ].map(text => font.layout(text).advanceWidth);
}

const characters = [
  ...listCharacters(0x20, 0x7e),
  ...listCharacters(0x621, 0x63a),
  ...listCharacters(0x640, 0x64a),
  ...listCharacters(0x660, 0x669),
  ...'،؛؟…',
];
const rows = characters.map(
  character =>
    `  ${JSON.stringify(character)}: [${measureForms(character).join(', ')}]`,
);

fs.writeFileSync(
  path.join(SOURCE_DIRECTORY, 'data/glyphWidths.json'),
  `{\n${rows.join(',\n')}\n}\n`,
);
