import styled, { useTheme } from 'styled-components/native';
import { fitFontSizeToBox } from '../../domain/textMetrics';
import { AppText } from '../AppText';
import { EnglishLine } from '../EnglishLine';
import { PhrasePicture } from '../PhrasePicture';
import { FullScreenDisplay, useDisplayContentSize } from './FullScreenDisplay';

const PictureRow = styled.View`
  align-items: center;
  margin-bottom: 16px;
`;

/** The message as large as the screen allows, for a noisy ward. */
export function MessageDisplay({ message, onClose }) {
  const { colors } = useTheme();
  const { width, height } = useDisplayContentSize();
  const fontSize = fitFontSizeToBox(message.text, Math.floor(height / 9), {
    width,
    height: height / 2,
  });

  return (
    <FullScreenDisplay
      backgroundColor={colors.background}
      testID="message-display"
      onClose={onClose}
    >
      {message.picture && (
        <PictureRow>
          <PhrasePicture
            picture={message.picture}
            category={message.category}
            size={height / 4}
          />
        </PictureRow>
      )}
      <AppText isBold align="center" size={fontSize}>
        {message.text}
      </AppText>
      <EnglishLine isBold align="center" size={Math.floor(height / 22)}>
        {message.textEn}
      </EnglishLine>
    </FullScreenDisplay>
  );
}
