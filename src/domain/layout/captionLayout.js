import { BUNDLED_MESSAGES } from '../phraseCatalog';
import {
  countLines,
  getLineHeight,
  LINE_HEIGHT_RATIO,
  measureTextWidth,
} from '../textMetrics';

export const GEAR_SIZE = 48;
export const HEADER_BADGE_SIZE = 40;
export const HEADER_GAP = 10;
// With its English line, a larger caption would not fit in the header.
const MAX_HEADER_FONT_SIZE = 24;
const LARGE_CAPTION_SCALE = 1.6;
const ENGLISH_LINE_RATIO = 0.7;
const MIN_ENGLISH_FONT_SIZE = 14;

function measureLongestMessage(field) {
  return Math.max(
    ...BUNDLED_MESSAGES.map(message => measureTextWidth(message[field], 1)),
  );
}

const LONGEST_MESSAGE_WIDTH = measureLongestMessage('text');
const LONGEST_ENGLISH_WIDTH = measureLongestMessage('textEn');

/**
 * The caption is in the header, or in the reading area with `isLarge`. Its size
 * is the same for every message, and every bundled message fits on one line.
 */
export function computeCaptionLayout(frame, isLarge) {
  const width = isLarge
    ? frame.fullWidth
    : frame.fullWidth - HEADER_BADGE_SIZE - HEADER_GAP - GEAR_SIZE;
  const preferredFontSize = isLarge
    ? frame.tileFontSize * LARGE_CAPTION_SCALE
    : Math.min(frame.tileFontSize, MAX_HEADER_FONT_SIZE);
  const fontSize = Math.floor(
    Math.min(preferredFontSize, width / LONGEST_MESSAGE_WIDTH),
  );
  const height = isLarge
    ? frame.readingHeight
    : frame.headerBottom - frame.headerTop;
  const englishFontSize = Math.floor(
    Math.min(
      Math.max(fontSize * ENGLISH_LINE_RATIO, MIN_ENGLISH_FONT_SIZE),
      width / LONGEST_ENGLISH_WIDTH,
      (height - getLineHeight(fontSize)) / LINE_HEIGHT_RATIO,
    ),
  );
  const textHeight = height - getLineHeight(englishFontSize);

  return {
    isLarge,
    width,
    fontSize,
    englishFontSize,
    maxLineCount: Math.max(1, Math.floor(textHeight / getLineHeight(fontSize))),
    // The height that a message of one line leaves free.
    spareHeight: textHeight - getLineHeight(fontSize),
  };
}

export function isCaptionTruncated(text, { fontSize, width, maxLineCount }) {
  return countLines(text, fontSize, width) > maxLineCount;
}
