import { getFontStepSizes } from '../domain/layout/sizes';
import { darkPalette, lightPalette } from './palettes';
import { createTargetVariants } from './targetVariants';

export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  bold: 'IBMPlexSansArabic-Bold',
};

export const radii = { card: 20, button: 16, badge: 12 };

export const textVariants = {
  headline: { size: 22, isBold: true },
  title: { size: 17, isBold: true },
  label: { size: 15, isBold: true },
  body: { size: 16, isBold: false },
  caption: { size: 14, isBold: false },
};

export const MIN_CARER_TARGET_SIZE = 48;

// Text variants follow fontStep less steeply than speaker text, so that
// Settings stays usable at the step that the carer has just chosen.
const VARIANT_SCALES = [1, 1, 1, 1.1, 1.2];

export function createTheme({ darkTheme, fontStep }) {
  const colors = darkTheme ? darkPalette : lightPalette;
  return {
    isDark: darkTheme,
    colors,
    targetVariants: createTargetVariants(colors),
    fontScale: getFontStepSizes(fontStep).fontScale,
    variantScale: VARIANT_SCALES[fontStep - 1],
  };
}
