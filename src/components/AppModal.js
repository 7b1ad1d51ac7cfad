import Modal from 'react-native-modal';
import { useTheme } from 'styled-components/native';
import { useReducedMotion } from '../hooks/useReducedMotion';

const FADE_DURATION_MS = 150;

/**
 * A native modal, which takes screen-reader focus. Mount it to open it and
 * unmount it to close it: a closing animation would swallow the next tap.
 */
export function AppModal({ onClose, ...modalProps }) {
  const { colors } = useTheme();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : FADE_DURATION_MS;

  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.65}
      backdropTransitionInTiming={durationMs}
      navigationBarTranslucent
      statusBarTranslucent
      onBackButtonPress={onClose}
      {...modalProps}
    />
  );
}
