// eslint-disable-next-line no-restricted-imports -- the one Text primitive
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getTextStyle } from '../theme/textStyles';
import { textVariants } from '../theme/theme';

// In a right-to-left layout both platforms mirror textAlign on Text.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' };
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
  const textStyle = getTextStyle({
    color: colors[color] ?? color,
    fontSize: size ?? textVariants[variant].size * variantScale,
    isBold,
  });

  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, { textAlign: TEXT_ALIGNMENTS[align] }, style]}
      {...textProps}
    >
      {markReadingDirection(children)}
    </Text>
  );
}
