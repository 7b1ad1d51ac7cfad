import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import { useSetting } from '../../context/useAppState';
import { TIME_LABEL_WIDTH } from '../../domain/painChartGeometry';
import { getLineHeight } from '../../domain/textMetrics';
import { strings } from '../../i18n/strings';

const { formatTimeLabel } = strings.usageLog;

const LABEL_PROPS = {
  size: 11,
  color: 'onSurfaceVariant',
  align: 'center',
  numberOfLines: 1,
};

const Axis = styled.View`
  height: ${({ $lineCount }) => $lineCount * getLineHeight(LABEL_PROPS.size)}px;
`;

// x counts from the physical left, which is `end` in a right-to-left layout.
const Label = styled.View`
  position: absolute;
  end: ${({ $x }) => $x - TIME_LABEL_WIDTH / 2}px;
  width: ${TIME_LABEL_WIDTH}px;
`;

/**
 * Native text, because react-native-svg on Android draws text one character at
 * a time, which leaves Arabic letters unjoined.
 */
export function TimeAxis({ timeLabels, range }) {
  const hasEnglishLine = useSetting('englishLine');
  return (
    <Axis $lineCount={hasEnglishLine ? 2 : 1}>
      {timeLabels.map(timeLabel => (
        <Label key={timeLabel.time} testID="time-label" $x={timeLabel.x}>
          <AppText {...LABEL_PROPS} isBold={timeLabel.isNow}>
            {formatTimeLabel(timeLabel, range, 'ar')}
          </AppText>
          <EnglishLine {...LABEL_PROPS} isBold={timeLabel.isNow}>
            {formatTimeLabel(timeLabel, range, 'en')}
          </EnglishLine>
        </Label>
      ))}
    </Axis>
  );
}
