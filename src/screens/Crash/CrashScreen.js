import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AnswerTiles } from '../../components/speaker/AnswerTiles';
import { SpeakerButton } from '../../components/speaker/SpeakerButton';
import { Column } from '../../components/Flex';
import { BUTTON_SIZE } from '../../domain/layout/sizes';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { strings } from '../../i18n/strings';

const RETRY_GAP = 16;

const TitleArea = styled.View`
  justify-content: center;
`;

/** Replaces the navigator after a rendering error. The speaker can still answer. */
export function CrashScreen({ onRetry }) {
  useKeepAwake(true);
  const frame = useFrameLayout();
  const contentTop = frame.headerBottom + frame.readingHeight;
  const answersHeight =
    frame.windowSize.height -
    contentTop -
    RETRY_GAP -
    BUTTON_SIZE -
    frame.bottomPadding;

  return (
    <>
      <TitleArea style={{ height: contentTop, paddingTop: frame.headerTop }}>
        <AppText accessibilityRole="alert" variant="headline" align="center">
          {strings.speaker.crashTitle}
        </AppText>
      </TitleArea>
      <Column $gap={RETRY_GAP} style={{ paddingStart: frame.contentStart }}>
        <AnswerTiles width={frame.content.width} height={answersHeight} />
        <SpeakerButton
          changesLayout
          Icon={RotateCcw}
          label={strings.common.retry}
          width={frame.content.width}
          onPress={onRetry}
        />
      </Column>
    </>
  );
}
