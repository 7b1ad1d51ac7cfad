import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { BUTTON_SIZE } from '../../domain/layout/sizes';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';
import { AppModal } from '../AppModal';
import { InlineNotice } from '../InlineNotice';
import { SpeakerButton } from './SpeakerButton';

const PADDING = 16;
const MODAL_STYLE = { margin: 0 };

// On Android a modal is a separate window, which needs its own gesture root.
const Screen = styled(GestureHandlerRootView)`
  flex: 1;
`;

const Content = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${PADDING}px;
`;

const NoticeOverlay = styled.View`
  position: absolute;
  top: 8px;
  start: 0;
  end: 0;
`;

const CloseRow = styled.View`
  flex-direction: row;
`;

export function getDisplayContentSize({
  fullWidth,
  windowSize,
  headerTop,
  bottomPadding,
}) {
  return {
    width: fullWidth - 2 * PADDING,
    height:
      windowSize.height - headerTop - bottomPadding - BUTTON_SIZE - 2 * PADDING,
  };
}

/** Content for the listener to read, with a close button in the speaker's reach. */
export function FullScreenDisplay({
  backgroundColor,
  testID,
  onClose,
  children,
}) {
  const frame = useFrameLayout();
  const { noticeCode } = useCaption();

  return (
    <AppModal style={MODAL_STYLE} hasBackdrop={false} onClose={onClose}>
      <Screen
        accessibilityViewIsModal
        style={{
          backgroundColor,
          paddingTop: frame.headerTop,
          paddingBottom: frame.bottomPadding,
        }}
        testID={testID}
        onAccessibilityEscape={onClose}
      >
        <Content
          style={{
            marginStart: frame.margins.start,
            marginEnd: frame.margins.end,
          }}
        >
          {children}
          {noticeCode && (
            <NoticeOverlay>
              <InlineNotice
                tone="warning"
                Icon={VolumeX}
                text={strings.speaker.speechNotices[noticeCode]}
                textEn={strings.speaker.speechNoticesEn[noticeCode]}
              />
            </NoticeOverlay>
          )}
        </Content>
        <CloseRow style={{ paddingStart: frame.contentStart }}>
          <SpeakerButton
            changesLayout
            Icon={X}
            label={strings.common.close}
            width={frame.content.width}
            testID="display-close"
            onPress={onClose}
          />
        </CloseRow>
      </Screen>
    </AppModal>
  );
}
