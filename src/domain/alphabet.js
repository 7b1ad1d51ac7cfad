/** The 28 letters in alphabetical order, then the hamza forms, ta marbuta and alif maqsura. */
export const LETTER_GROUPS = [
  ['ا', 'ب', 'ت', 'ث', 'ج', 'ح'],
  ['خ', 'د', 'ذ', 'ر', 'ز', 'س'],
  ['ش', 'ص', 'ض', 'ط', 'ظ', 'ع'],
  ['غ', 'ف', 'ق', 'ك', 'ل', 'م'],
  ['ن', 'ه', 'و', 'ي', 'ء', 'أ'],
  ['إ', 'آ', 'ؤ', 'ئ', 'ة', 'ى'],
];

export const LETTERS = LETTER_GROUPS.flat();
