import VolumeX from 'lucide-react-native/icons/volume-x';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';
import { AppModal } from '../AppModal';
import { InlineNotice } from '../InlineNotice';
import { Toolbar } from './Toolbar';

const PADDING = 16;
// Four lines at the largest font step, as a narrow phone needs.
const NOTICE_HEIGHT = 144;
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

const NoticeArea = styled.View`
  height: ${NOTICE_HEIGHT}px;
  margin: 0 -${PADDING}px;
`;

/** The area left for the children of FullScreenDisplay. */
export function useDisplayContentSize() {
  const { fullWidth, windowSize, headerTop, toolbarHeight } = useFrameLayout();
  const noticeHeight = useCaption().noticeCode ? NOTICE_HEIGHT : 0;
  return {
    width: fullWidth - 2 * PADDING,
    height:
      windowSize.height -
      headerTop -
      noticeHeight -
      toolbarHeight -
      2 * PADDING,
  };
}

/**
 * Content for the listener to read. The toolbar keeps its positions, with Close in
 * place of Back, so a tap that lands just after the display ends says nothing wrong.
 */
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
          {noticeCode && (
            <NoticeArea>
              <InlineNotice
                tone="warning"
                Icon={VolumeX}
                text={strings.speaker.speechNotices[noticeCode]}
                textEn={strings.speaker.speechNoticesEn[noticeCode]}
              />
            </NoticeArea>
          )}
          {children}
        </Content>
        <Toolbar backButton="close" onBack={onClose} onHelp={onClose} />
      </Screen>
    </AppModal>
  );
}
