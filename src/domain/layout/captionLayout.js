import { BUNDLED_MESSAGES } from '../phraseCatalog';
import { countLines, getLineHeight, measureTextWidth } from '../textMetrics';

export const GEAR_SIZE = 48;
export const HEADER_BADGE_SIZE = 40;
export const HEADER_GAP = 10;
// With its English line, a larger caption would not fit in the header.
const MAX_HEADER_FONT_SIZE = 24;
const LARGE_CAPTION_SCALE = 1.6;
const ENGLISH_LINE_RATIO = 0.52;
const MIN_ENGLISH_FONT_SIZE = 12;

const LONGEST_MESSAGE_WIDTH = Math.max(
  ...BUNDLED_MESSAGES.map(message => measureTextWidth(message.text, 1)),
);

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
  const englishFontSize = Math.max(
    MIN_ENGLISH_FONT_SIZE,
    Math.floor(fontSize * ENGLISH_LINE_RATIO),
  );
  const textHeight = frame.readingHeight - getLineHeight(englishFontSize);
  const maxLineCount = isLarge
    ? Math.max(1, Math.floor(textHeight / getLineHeight(fontSize)))
    : 1;

  return { isLarge, width, fontSize, englishFontSize, maxLineCount };
}

export function isCaptionTruncated(text, { fontSize, width, maxLineCount }) {
  return countLines(text, fontSize, width) > maxLineCount;
}
