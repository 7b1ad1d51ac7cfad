import Settings from 'lucide-react-native/icons/settings';
import { memo, useId, useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { GEAR_SIZE } from '../../domain/layout/captionLayout';
import { useTimeout } from '../../hooks/useTimeout';
import { useTouchGesture } from '../../hooks/useTouchGesture';
import { strings } from '../../i18n/strings';
import { ProgressRing } from './ProgressRing';

const HOLD_DURATION_MS = 2000;

const Target = styled.View`
  width: ${GEAR_SIZE}px;
  height: ${GEAR_SIZE}px;
  align-items: center;
  justify-content: center;
`;

/** Calls `onOpen` after a 2 s press, however far the finger drifts. A short tap does nothing. */
export const SettingsGear = memo(function SettingsGearView({ onOpen }) {
  const { colors } = useTheme();
  const { gear } = strings.speaker;
  const gestureId = useId();
  const [isHeld, setIsHeld] = useState(false);
  const gesture = useTouchGesture(gestureId, {
    onTouchStart: () => setIsHeld(true),
    onTouchEnd: () => setIsHeld(false),
    onTouchCancel: () => setIsHeld(false),
  });

  function completeHold() {
    setIsHeld(false);
    onOpen();
  }
  useTimeout(completeHold, isHeld ? HOLD_DURATION_MS : null);

  return (
    <GestureDetector gesture={gesture}>
      <Target
        accessible
        accessibilityRole="button"
        accessibilityLabel={gear.label}
        accessibilityHint={gear.hint}
        accessibilityActions={[{ name: 'longpress', label: gear.action }]}
        nativeID={gestureId}
        testID="settings-button"
        onAccessibilityAction={onOpen}
      >
        {isHeld && (
          <ProgressRing size={GEAR_SIZE} durationMs={HOLD_DURATION_MS} />
        )}
        <Settings
          size={26}
          color={isHeld ? colors.primary : colors.onSurfaceVariant}
        />
      </Target>
    </GestureDetector>
  );
});
