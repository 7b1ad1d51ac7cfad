import { formatArabicIndicDigits } from './formatDigits';

/** The pictogram of a number shows the digit 0-9, and its label adds the Arabic-Indic one. */
export function formatTileLabel({ text, number }) {
  return number === undefined
    ? text
    : `${text} ${formatArabicIndicDigits(String(number))}`;
}

/** The labels that must show whole. A custom phrase may end in an ellipsis, so it never sets a tile's size. */
export function listBundledLabels(phrases) {
  return phrases
    .filter(phrase => phrase.source === 'phrase')
    .map(formatTileLabel);
}
