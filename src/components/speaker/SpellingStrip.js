import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import {
  getLineHeight,
  truncateStart,
  wrapText,
} from '../../domain/textMetrics';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { useSpellingState } from '../../context/useSpellingState';

const PADDING = 12;
// The caret, with the margin that it takes after a space.
const CARET_ALLOWANCE = 20;

const Box = styled.View`
  justify-content: center;
  padding: 0 ${PADDING}px;
  border-width: 2px;
  border-radius: ${radii.button}px;
  border-color: ${({ theme, $isFull }) => ($isFull ? theme.colors.warning : theme.colors.primary)};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Caret = styled.View`
  width: 3px;
  margin-start: ${({ $isAfterSpace }) => ($isAfterSpace ? 12 : 2)}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const LimitBadge = styled.View`
  position: absolute;
  top: -8px;
  end: ${PADDING}px;
  padding: 0 8px;
  border-radius: 9px;
  background-color: ${({ theme }) => theme.colors.help};
`;

/** The spelled text. When it outgrows the strip, its start is hidden and its end stays in view. */
export function SpellingStrip({ width, height }) {
  const { fontScale } = useTheme();
  const text = useSpellingState(state => state.text);
  const isLimitReached = useSpellingState(state => state.isLimitReached);
  const labels = strings.speaker.spelling;

  const fontSize = 20 * fontScale;
  const textWidth = width - 2 * PADDING - CARET_ALLOWANCE;
  const maxLineCount = Math.floor(height / getLineHeight(fontSize));
  const visibleText = truncateStart(text.trim(), fontSize, {
    width: textWidth,
    maxLineCount,
  });
  const lines = wrapText(visibleText, fontSize, textWidth);

  return (
    <Box
      accessible
      accessibilityRole="text"
      accessibilityLabel={text || labels.placeholder}
      aria-live="polite"
      style={{ width, height }}
      testID="spell-text"
      $isFull={isLimitReached}
    >
      {lines.map((line, lineIndex) => (
        <Row key={lineIndex}>
          <AppText isBold size={fontSize}>
            {line}
          </AppText>
          {lineIndex === lines.length - 1 && (
            <Caret
              $isAfterSpace={text.endsWith(' ')}
              style={{ height: fontSize * 1.2 }}
            />
          )}
        </Row>
      ))}
      {isLimitReached && (
        <LimitBadge>
          <AppText isBold color="onHelp" size={12}>
            {labels.limitReached}
          </AppText>
        </LimitBadge>
      )}
    </Box>
  );
}
