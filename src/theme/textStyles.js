import { StyleSheet } from 'react-native';
import { getLineHeight } from '../domain/textMetrics';
import { fonts } from './theme';

// The dots of a final ya and stacked diacritics extend this far past the font's
// line box. Padding keeps them unclipped, and a negative margin cancels its size.
const OVERHANG_RATIO = 0.06;

const stylesByKey = new Map();

function createTextStyle({ color, fontSize, isBold }) {
  const overhang = Math.ceil(fontSize * OVERHANG_RATIO);
  return StyleSheet.create({
    text: {
      color,
      fontFamily: isBold ? fonts.bold : fonts.regular,
      fontSize,
      lineHeight: getLineHeight(fontSize),
      paddingTop: overhang,
      paddingBottom: overhang,
      marginTop: -overhang,
      marginBottom: -overhang,
    },
  }).text;
}

/** Returns the same object for equal arguments, so that the renderer skips comparing it. */
export function getTextStyle({ color, fontSize, isBold }) {
  const key = `${color} ${fontSize} ${isBold}`;
  if (!stylesByKey.has(key)) {
    stylesByKey.set(key, createTextStyle({ color, fontSize, isBold }));
  }
  return stylesByKey.get(key);
}
