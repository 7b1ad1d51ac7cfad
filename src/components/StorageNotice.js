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
import { IconButton } from './IconButton';
import { Fill, Row } from './Flex';

const SLIDE_DURATION_MS = 200;

const Panel = styled.View`
  width: 94%;
  max-width: 520px;
  padding-bottom: 12px;
  padding-start: 16px;
  border: 2px solid ${({ theme }) => theme.colors.warning};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.warningContainer};
`;

const Message = styled(AppText)`
  margin-end: 16px;
`;

function NoticePanel({ title, message }) {
  const { documentStore } = useServices();
  const { colors } = useTheme();
  return (
    <Panel testID="storage-notice" accessibilityRole="alert">
      <Row $gap={8}>
        <TriangleAlert size={24} color={colors.warning} />
        <Fill>
          <AppText variant="title" size={19}>
            {title}
          </AppText>
        </Fill>
        <IconButton
          Icon={X}
          label={strings.common.close}
          color="onSurface"
          // The toast would otherwise take over a tap that moves 2 dp.
          cancelable={false}
          onPress={documentStore.dismissNotice}
        />
      </Row>
      <Message size={17}>{message}</Message>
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
