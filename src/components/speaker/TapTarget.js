import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayer } from '../../context/LayerContext';
import { useTap } from '../../hooks/useTap';
import { radii } from '../../theme/theme';

// A screen mounts up to 44 of these, so they skip the styled wrapper.
const styles = StyleSheet.create({
  surface: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  ring: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    start: -1,
    end: -1,
    borderWidth: 4,
    pointerEvents: 'none',
  },
  disabled: { opacity: 0.4 },
});

/**
 * The base of every speaker control. `variant` comes from theme.targetVariants.
 * Set `changesLayout` if a tap puts another control under the finger.
 */
export function TapTarget({
  label,
  width,
  height,
  variant,
  radius = radii.button,
  disabled = false,
  isSelected,
  changesLayout = false,
  onPress,
  testID,
  children,
}) {
  const { isActive } = useLayer();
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
    borderColor: variant.border,
    backgroundColor: isHighlighted ? variant.highlightFill : variant.fill,
    boxShadow: variant.shadow,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible={isActive}
        focusable={isActive}
        accessibilityRole="button"
        accessibilityLabel={label}
        aria-disabled={disabled}
        aria-selected={isSelected}
        nativeID={targetId}
        style={[styles.surface, surfaceStyle, disabled && styles.disabled]}
        testID={testID}
        onAccessibilityTap={tapWithoutTouch}
        onClick={handleClick}
      >
        {children}
        {(isHighlighted || isSelected) && (
          <View
            style={[
              styles.ring,
              { borderRadius: radius, borderColor: variant.ring },
            ]}
            testID="tap-highlight"
          />
        )}
      </View>
    </GestureDetector>
  );
}
