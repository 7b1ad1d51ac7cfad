export function formatArabicIndicDigits(text) {
  return text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
}
