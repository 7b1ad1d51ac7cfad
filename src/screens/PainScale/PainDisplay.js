import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import {
  FullScreenDisplay,
  useDisplayContentSize,
} from '../../components/speaker/FullScreenDisplay';
import { useElapsedFraction } from '../../hooks/useElapsedFraction';
import { formatArabicIndicDigits } from '../../i18n/formatDigits';
import { getPainColors } from '../../theme/palettes';
import { PainFace } from './PainFace';
import { useTimeoutAfterPress } from './useTimeoutAfterPress';

const DISPLAY_DURATION_MS = 5000;

const Centered = styled.View`
  align-items: center;
`;

const CountdownBar = styled.View`
  height: 8px;
  margin-top: 16px;
  border-radius: 4px;
`;

function Countdown({ color, width }) {
  const remainingFraction = 1 - useElapsedFraction(DISPLAY_DURATION_MS);
  return (
    <CountdownBar
      style={{ backgroundColor: color, width: width * remainingFraction }}
    />
  );
}

/** The pain level full-screen for 5 s, so that a clinician can read it. */
export function PainDisplay({ message, onClose }) {
  const { width, height } = useDisplayContentSize();
  const { fill, text } = getPainColors(message.painLevel);
  // One hundredth of the height that the content may take at this width.
  const unit = Math.min(height, 2 * width) / 100;
  useTimeoutAfterPress(onClose, DISPLAY_DURATION_MS);

  return (
    <FullScreenDisplay
      backgroundColor={fill}
      testID="pain-display"
      onClose={onClose}
    >
      <Centered>
        <PainFace level={message.painLevel} color={text} size={20 * unit} />
      </Centered>
      <AppText isBold align="center" color={text} size={38 * unit}>
        {message.painLevel}
      </AppText>
      <AppText isBold align="center" color={text} size={6 * unit}>
        {formatArabicIndicDigits(message.text)}
      </AppText>
      <EnglishLine isBold align="center" color={text} size={3.6 * unit}>
        {message.textEn}
      </EnglishLine>
      <Centered>
        <Countdown color={text} width={36 * unit} />
      </Centered>
    </FullScreenDisplay>
  );
}
