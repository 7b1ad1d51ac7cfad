import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useTap } from '../../hooks/useTap';
import { radii } from '../../theme/theme';

const DISABLED_OPACITY = 0.4;

const Surface = styled.View`
  align-items: center;
  justify-content: center;
  border-width: 1px;
`;

const Ring = styled.View`
  position: absolute;
  top: -1px;
  bottom: -1px;
  start: -1px;
  end: -1px;
  border-width: 4px;
  pointer-events: none;
`;

/**
 * The base of every speaker control. `look` comes from theme.targetLooks.
 * Set `changesLayout` if a tap puts another control under the finger.
 */
export function TapTarget({
  label,
  width,
  height,
  look,
  radius = radii.button,
  disabled = false,
  isSelected,
  changesLayout = false,
  onPress,
  testID,
  children,
}) {
  const { targetId, gesture, isHighlighted, tapWithoutTouch } = useTap({
    width,
    height,
    disabled,
    changesLayout,
    onPress,
  });

  // A click without pointerType comes from a screen reader, switch or keyboard.
  function handleClick({ nativeEvent }) {
    if (!nativeEvent.pointerType) {
      tapWithoutTouch();
    }
  }

  const surfaceStyle = {
    width,
    height,
    borderRadius: radius,
    borderColor: look.border,
    backgroundColor: isHighlighted ? look.highlightFill : look.fill,
    boxShadow: look.shadow,
    opacity: disabled ? DISABLED_OPACITY : 1,
  };

  return (
    <GestureDetector gesture={gesture}>
      <Surface
        accessible
        focusable
        accessibilityRole="button"
        accessibilityLabel={label}
        aria-disabled={disabled}
        aria-selected={isSelected}
        nativeID={targetId}
        style={surfaceStyle}
        testID={testID}
        onAccessibilityTap={tapWithoutTouch}
        onClick={handleClick}
      >
        {children}
        {(isHighlighted || isSelected) && (
          <Ring
            style={{ borderRadius: radius, borderColor: look.ring }}
            testID="tap-highlight"
          />
        )}
      </Surface>
    </GestureDetector>
  );
}
