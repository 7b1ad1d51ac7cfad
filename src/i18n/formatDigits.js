export function formatArabicIndicDigits(text) {
  return text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
}

/** The pictogram of a number shows the digit 0-9, and its label adds the Arabic-Indic one. */
export function formatTileLabel({ text, number }) {
  return number === undefined
    ? text
    : `${text} ${formatArabicIndicDigits(String(number))}`;
}
