import { fonts } from '../src/theme/theme';
import { getFontUri } from './getFontUri';

/** Stands in for the fonts that the native projects embed. */
export function loadFonts() {
  return Promise.all(
    Object.values(fonts).map(async family => {
      const uri = getFontUri(`${family}.ttf`);
      document.fonts.add(await new FontFace(family, `url("${uri}")`).load());
    }),
  );
}
