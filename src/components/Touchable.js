import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

/** The base of every carer control. Speaker controls use TapTarget. */
export function Touchable({ disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
