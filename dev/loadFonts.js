import { Asset } from 'expo-asset';
import { fonts } from '../src/theme/theme';

const FONT_ASSETS = {
  [fonts.regular]: require('../src/assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [fonts.bold]: require('../src/assets/fonts/IBMPlexSansArabic-Bold.ttf'),
};

/** Stands in for the fonts that the native projects embed. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, asset]) => {
      const fontFace = new FontFace(
        family,
        `url("${Asset.fromModule(asset).uri}")`,
      );
      document.fonts.add(await fontFace.load());
    }),
  );
}
