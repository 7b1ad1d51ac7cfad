import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import styled, { useTheme } from 'styled-components/native';

import { useServices } from '../context/ServicesContext';
import { useAppState } from '../context/useAppState';
import { GAP } from '../domain/layout/sizes';
import { hasRecoverableLossNotice } from '../domain/recovery';
import { useFrameLayout } from '../hooks/useFrameLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { strings } from '../i18n/strings';
import { radii } from '../theme/theme';
import { AppText } from './AppText';
import { Fill, Row } from './Flex';
import { SpeakerButton } from './speaker/SpeakerButton';

const SLIDE_DURATION_MS = 200;
const MAX_PANEL_WIDTH = 520;
const PANEL_PADDING = 12;
const PANEL_BORDER_WIDTH = 2;

const Panel = styled.View`
  width: ${({ $width }) => $width}px;
  gap: ${GAP}px;
  padding: ${PANEL_PADDING}px;
  border: ${PANEL_BORDER_WIDTH}px solid ${({ theme }) => theme.colors.warning};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.warningContainer};
`;

function NoticePanel({ title, message }) {
  const { documentStore } = useServices();
  const { colors } = useTheme();
  const width = Math.min(useFrameLayout().fullWidth, MAX_PANEL_WIDTH);
  return (
    <Panel
      testID="storage-notice"
      accessibilityRole="alert"
      $width={width}
      // If the toast's PanResponder took the touch, Android would cancel the
      // button's gesture.
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
    >
      <Row $gap={GAP}>
        <TriangleAlert size={24} color={colors.warning} />
        <Fill>
          <AppText variant="title" size={19}>
            {title}
          </AppText>
        </Fill>
      </Row>
      <AppText size={17}>{message}</AppText>
      <SpeakerButton
        changesLayout
        Icon={X}
        label={strings.common.close}
        width={width - 2 * (PANEL_PADDING + PANEL_BORDER_WIDTH)}
        onPress={documentStore.dismissNotice}
      />
    </Panel>
  );
}

const TOAST_CONFIG = {
  storage: ({ text1, text2 }) => <NoticePanel title={text1} message={text2} />,
};

// A hidden toast stays in the accessibility tree, so it is unmounted instead.
function NoticeToast({ title, message }) {
  const { headerBottom } = useFrameLayout();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;

  useEffect(() => {
    Toast.show({
      text1: title,
      text2: message,
      // The header stays uncovered: it has the spoken text and the gear.
      topOffset: headerBottom + GAP,
      animationConfig: { type: 'timing', duration },
    });
  }, [title, message, headerBottom, duration]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="storage"
      autoHide={false}
      swipeable={false}
    />
  );
}

/** Tells the carer about lost or unsaved data, until it is dismissed. */
export function StorageNotice() {
  const notice = useAppState(state => state.notice);
  const isRecoverable = useAppState(hasRecoverableLossNotice);
  if (notice === null) {
    return null;
  }
  const { notices, recoveryHint } = strings.storage;
  const { title, message } = notices[notice];
  return (
    <NoticeToast
      title={title}
      message={isRecoverable ? `${message} ${recoveryHint}` : message}
    />
  );
}
