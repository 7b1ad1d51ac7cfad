import glyphWidths from '../data/glyphWidths.json';

// React Native cannot measure text before it renders, and a layout that is
// corrected afterwards moves under the speaker's finger. These functions
// estimate bold text from the font's own advance widths instead.

export const LINE_HEIGHT_RATIO = 1.5;
// Covers per-glyph rounding, and kerning other than KERNED_PAIRS.
const SAFETY_FACTOR = 1.03;
// The pairs that the font moves furthest apart, as in «أريد» and «أكل».
const KERNED_PAIRS = /[رز]ي|[اأإآ]ك/g;
const KERNING_WIDTH = 120;
const EMOJI_WIDTH = 1250;
const FORM_INDEXES = { isolated: 0, final: 1, initial: 2, medial: 3 };
const DIACRITICS = /[\u064b-\u065f\u0670]/g;
const JOINS_PREVIOUS = /[آ-ي]/;
const JOINS_NEXT = /[ئبت-خس-هىي]/;

function areJoined(character = '', nextCharacter = '') {
  return JOINS_NEXT.test(character) && JOINS_PREVIOUS.test(nextCharacter);
}

function getFormIndex(joinsPrevious, joinsNext) {
  if (joinsPrevious) {
    return joinsNext ? FORM_INDEXES.medial : FORM_INDEXES.final;
  }
  return joinsNext ? FORM_INDEXES.initial : FORM_INDEXES.isolated;
}

export function getLineHeight(fontSize) {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

export function measureTextWidth(text, fontSize) {
  const baseText = text.replace(DIACRITICS, '');
  const characters = [...baseText];
  let width = (baseText.match(KERNED_PAIRS)?.length ?? 0) * KERNING_WIDTH;
  characters.forEach((character, index) => {
    const formIndex = getFormIndex(
      areJoined(characters[index - 1], character),
      areJoined(character, characters[index + 1]),
    );
    width += glyphWidths[character]?.[formIndex] ?? EMOJI_WIDTH;
  });
  return (width / 1000) * fontSize * SAFETY_FACTOR;
}

/** Breaks at spaces only, so a word wider than `maxWidth` overflows its line. */
export function wrapText(text, fontSize, maxWidth) {
  const lines = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (
      lines.length > 0 &&
      measureTextWidth(extendedLine, fontSize) <= maxWidth
    ) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** A word wider than `maxWidth` counts as the lines that it would be broken into. */
export function countLines(text, fontSize, maxWidth) {
  // A broken word leaves up to one glyph unused on each line.
  const brokenLineWidth = maxWidth - fontSize;
  return wrapText(text, fontSize, maxWidth)
    .map(line => measureTextWidth(line, fontSize))
    .map(width => (width <= maxWidth ? 1 : Math.ceil(width / brokenLineWidth)))
    .reduce((total, lineCount) => total + lineCount);
}

export function measureWidestWord(texts, fontSize) {
  const words = texts.flatMap(text => text.split(' '));
  return Math.max(0, ...words.map(word => measureTextWidth(word, fontSize)));
}

/** The largest size up to `maxFontSize` at which `text` fits on one line. */
export function fitFontSizeToLine(text, maxFontSize, maxWidth) {
  return Math.min(
    maxFontSize,
    Math.floor(maxWidth / measureTextWidth(text, 1)),
  );
}

const MIN_BOX_FONT_SIZE = 20;

/** The largest size up to `maxFontSize` at which `text` wraps into the box with no broken word. */
export function fitFontSizeToBox(text, maxFontSize, { width, height }) {
  let fontSize = maxFontSize;
  while (
    fontSize > MIN_BOX_FONT_SIZE &&
    (measureWidestWord([text], fontSize) > width ||
      countLines(text, fontSize, width) * getLineHeight(fontSize) > height)
  ) {
    fontSize -= 2;
  }
  return fontSize;
}

/** Replaces the start of `text` with an ellipsis until it fits in `maxLineCount` lines. */
export function truncateStart(text, fontSize, { width, maxLineCount }) {
  let visibleText = text;
  for (
    let startIndex = 1;
    startIndex < text.length &&
    (measureWidestWord([visibleText], fontSize) > width ||
      countLines(visibleText, fontSize, width) > maxLineCount);
    startIndex += 1
  ) {
    visibleText = `…${text.slice(startIndex)}`;
  }
  return visibleText;
}
