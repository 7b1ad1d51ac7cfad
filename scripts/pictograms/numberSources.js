const { createSvgDocument } = require('./svgDocument');

const MAX_NUMBER = 10;
const DIGIT_SPACING = 33;
const DOT_SPACING = 15.5;
const DOTS_PER_ROW = 5;

function getCenteredOffset(index, count, spacing) {
  return (index - (count - 1) / 2) * spacing;
}

function drawDigits(number) {
  const digits = [...String(number)];
  return digits.map((digit, index) => {
    const x = 48 + getCenteredOffset(index, digits.length, DIGIT_SPACING);
    const hexCodePoint = digit.codePointAt(0).toString(16);
    return `<use href="#glyph-${hexCodePoint}" transform="translate(${x} 30) scale(.54)" fill="#FFF"/>`;
  });
}

function drawDots(dotCount) {
  const rowCount = Math.ceil(dotCount / DOTS_PER_ROW);
  const columnCount = Math.min(dotCount, DOTS_PER_ROW);
  return Array.from({ length: dotCount }, (_, index) => {
    const columnIndex = index % DOTS_PER_ROW;
    const rowIndex = Math.floor(index / DOTS_PER_ROW);
    // Rows fill from the right, in Arabic reading order.
    const x = 48 - getCenteredOffset(columnIndex, columnCount, DOT_SPACING);
    const y = 73 + getCenteredOffset(rowIndex, rowCount, DOT_SPACING);
    return `<circle cx="${x}" cy="${y}" r="6" fill="#FCD53F"/>`;
  });
}

function drawNumber(number) {
  return [
    '<rect x="3" y="3" width="90" height="90" rx="16" fill="#2B7FE0"/>',
    '<path d="M3 55H93V77A16 16 0 0 1 77 93H19A16 16 0 0 1 3 77Z" fill="#1A55A8"/>',
    ...drawDigits(number),
    ...drawDots(number),
  ].join('');
}

function listNumberSources() {
  return Array.from({ length: MAX_NUMBER + 1 }, (_, number) => ({
    icon: `number_${number}`,
    svg: createSvgDocument(drawNumber(number)),
  }));
}

module.exports = { listNumberSources };
