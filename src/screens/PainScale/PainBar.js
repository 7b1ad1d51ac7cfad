import { memo } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { PainFace } from './PainFace';
import { TapTarget } from '../../components/speaker/TapTarget';
import { Fill, Row } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { strings } from '../../i18n/strings';
import { getPainColors } from '../../theme/palettes';
import { createSolidVariant } from '../../theme/targetVariants';
import { radii } from '../../theme/theme';

const GRADIENT_START = { x: 1, y: 0 };
const GRADIENT_END = { x: 0, y: 0 };
// Keeps the face near its number on a tablet.
const MAX_CONTENT_WIDTH = 440;
const MAX_FACE_SIZE = 72;

const Content = styled(Row)`
  flex: 1;
  align-self: stretch;
  overflow: hidden;
  border-radius: ${radii.button - 1}px;
`;

export const PainBar = memo(function PainBarView({
  message,
  width,
  height,
  isSelected,
  onSelect,
}) {
  const { GradientView } = useServices();
  const { colors, fontScale } = useTheme();
  const level = message.painLevel;
  const { fill, gradientEnd, text } = getPainColors(level);
  const levelName = strings.speaker.pain.levelNames[level];
  const numberFontSize = Math.max(
    20 * fontScale,
    Math.floor(Math.min(height, 100) * 0.45),
  );

  return (
    <TapTarget
      label={message.text}
      width={width}
      height={height}
      variant={createSolidVariant(fill, text, colors.onSurface)}
      isSelected={isSelected}
      testID={`pain-${level}`}
      onPress={() => onSelect(message)}
    >
      <Content
        $gap={4}
        style={{
          paddingHorizontal: Math.max(12, (width - MAX_CONTENT_WIDTH) / 2),
        }}
      >
        <GradientView
          colors={[fill, gradientEnd]}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={StyleSheet.absoluteFill}
        />
        <AppText
          isBold
          align="center"
          color={text}
          size={numberFontSize}
          style={{ width: numberFontSize * 1.5 }}
        >
          {level}
        </AppText>
        <Fill>
          {levelName && (
            <AppText
              isBold
              color={text}
              size={fitFontSizeToLine(levelName, 14 * fontScale, width / 3)}
            >
              {levelName}
            </AppText>
          )}
        </Fill>
        <PainFace
          level={level}
          color={text}
          size={Math.min(height - 8, MAX_FACE_SIZE)}
        />
      </Content>
    </TapTarget>
  );
});
