// Sizes of the speaker screens, in dp.

export const BUTTON_SIZE = 64;
export const GAP = 8;
export const NARROW_GAP = 4;

export const FONT_STEPS = [1, 2, 3, 4, 5];
const FONT_SCALES = [1, 1.2, 1.4, 1.7, 2];

export function isLargeFontStep(fontStep) {
  return fontStep >= 4;
}

export function getFontStepSizes(fontStep) {
  const fontScale = FONT_SCALES[fontStep - 1];
  const isLargeStep = isLargeFontStep(fontStep);
  return {
    fontScale,
    tileFontSize: 16 * fontScale,
    minTileSize: isLargeStep ? 88 : 64,
    // Bars and keys shrink to this size if that keeps all of them on one page.
    minKeySize: isLargeStep ? 88 : 44,
  };
}
