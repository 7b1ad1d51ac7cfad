// eslint-disable-next-line no-restricted-imports -- the one Text primitive
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getLineHeight } from '../domain/textMetrics';
import { fonts, textVariants } from '../theme/theme';

// In a right-to-left layout both platforms mirror textAlign on Text.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' };
// The dots of a final ya and stacked diacritics extend this far past the font's
// line box. Padding keeps them unclipped, and a negative margin cancels its size.
const OVERHANG_RATIO = 0.06;
const LATIN_BEFORE_ARABIC = /^[^a-zء-ي]*[a-z].*[ء-ي]/i;
const RIGHT_TO_LEFT_MARK = '\u200f';

// The first letter sets the word order, so Arabic that opens with a Latin word needs a mark.
function markReadingDirection(children) {
  return typeof children === 'string' && LATIN_BEFORE_ARABIC.test(children)
    ? RIGHT_TO_LEFT_MARK + children
    : children;
}

/**
 * `size` overrides the size of `variant`. `color` is a palette token name or a
 * colour value. The system font scale is off, because it would multiply fontStep.
 */
export function AppText({
  variant = 'body',
  size,
  isBold = textVariants[variant].isBold,
  color = 'onSurface',
  align = 'start',
  style,
  children,
  ...textProps
}) {
  const { colors, variantScale } = useTheme();
  const fontSize = size ?? textVariants[variant].size * variantScale;
  const overhang = Math.ceil(fontSize * OVERHANG_RATIO);
  const textStyle = {
    color: colors[color] ?? color,
    fontFamily: isBold ? fonts.bold : fonts.regular,
    fontSize,
    lineHeight: getLineHeight(fontSize),
    textAlign: TEXT_ALIGNMENTS[align],
    paddingTop: overhang,
    paddingBottom: overhang,
    marginTop: -overhang,
    marginBottom: -overhang,
  };

  return (
    <Text allowFontScaling={false} style={[textStyle, style]} {...textProps}>
      {markReadingDirection(children)}
    </Text>
  );
}
